// The one place that names the library. Its fork, react-native-notify-kit, has the same API.
export {
  default as notifee,
  AlarmType,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
