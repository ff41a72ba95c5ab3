import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** A card is a NextMeal as JSON. It never changes, so it is also the name of its Live Activity. */
export interface Spec extends TurboModule {
  isAllowed(): Promise<boolean>;
  /** Those showing and those booked. */
  listCards(): Promise<string[]>;
  /**
   * Starts at `startAt` (iOS 26), or at once if that is 0. Turns from the timer
   * to the foods at `foodsAt`, or shows them from the start if that is 0.
   */
  requestCard(card: string, startAt: number, foodsAt: number): Promise<void>;
  endCard(card: string): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('MealActivityIOS');
