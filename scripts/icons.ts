// Writes the few icon paths that Denk uses: importing @mdi/js would double the phone bundle.
import { writeFileSync } from 'node:fs';

import * as mdi from '@mdi/js';
import svgpath from 'svgpath';

const ICONS = {
  account: mdi.mdiAccountOutline,
  accountRemove: mdi.mdiAccountRemoveOutline,
  add: mdi.mdiPlus,
  apple: mdi.mdiApple,
  back: mdi.mdiChevronLeft,
  bell: mdi.mdiBellOutline,
  bellOff: mdi.mdiBellOffOutline,
  book: mdi.mdiBookOpenVariant,
  bread: mdi.mdiBreadSlice,
  breakfast: mdi.mdiCoffee,
  calendar: mdi.mdiCalendarWeek,
  camera: mdi.mdiCameraOutline,
  check: mdi.mdiCheck,
  checkAll: mdi.mdiCheckAll,
  clock: mdi.mdiClockOutline,
  close: mdi.mdiClose,
  copy: mdi.mdiContentCopy,
  delete: mdi.mdiTrashCanOutline,
  down: mdi.mdiChevronDown,
  download: mdi.mdiTrayArrowDown,
  edit: mdi.mdiPencilOutline,
  fat: mdi.mdiWater,
  file: mdi.mdiFileDocumentOutline,
  forward: mdi.mdiChevronRight,
  fruit: mdi.mdiFoodApple,
  grid: mdi.mdiTable,
  hide: mdi.mdiEyeOffOutline,
  history: mdi.mdiHistory,
  info: mdi.mdiInformationOutline,
  key: mdi.mdiKeyOutline,
  language: mdi.mdiTranslate,
  list: mdi.mdiClipboardTextOutline,
  lock: mdi.mdiLockOutline,
  mail: mdi.mdiEmailOutline,
  meal: mdi.mdiSilverwareForkKnife,
  meat: mdi.mdiFoodSteak,
  milk: mdi.mdiCup,
  more: mdi.mdiDotsHorizontal,
  night: mdi.mdiWeatherNight,
  note: mdi.mdiNoteTextOutline,
  offline: mdi.mdiCloudOffOutline,
  option: mdi.mdiCallSplit,
  paste: mdi.mdiContentPaste,
  pdf: mdi.mdiFilePdfBox,
  people: mdi.mdiAccountMultipleOutline,
  photos: mdi.mdiImageMultipleOutline,
  privacy: mdi.mdiShieldLockOutline,
  renew: mdi.mdiRefresh,
  restore: mdi.mdiBackupRestore,
  scale: mdi.mdiScale,
  search: mdi.mdiMagnify,
  send: mdi.mdiSendOutline,
  settings: mdi.mdiCogOutline,
  show: mdi.mdiEyeOutline,
  signOut: mdi.mdiLogout,
  snack: mdi.mdiLeaf,
  subtract: mdi.mdiMinus,
  swap: mdi.mdiSwapHorizontalBold,
  theme: mdi.mdiThemeLightDark,
  timer: mdi.mdiTimerOutline,
  undo: mdi.mdiUndoVariant,
  up: mdi.mdiChevronUp,
  vegetable: mdi.mdiCarrot,
  warning: mdi.mdiAlertOutline,
};

// The same shapes in relative steps, which are shorter and compress better.
const paths = Object.entries(ICONS).map(([name, path]) => [
  name,
  svgpath(path).rel().round(2).toString(),
]);

writeFileSync(
  'src/constants/icons.ts',
  `// Written by \`npm run assets\`. Material Design Icons, by Pictogrammers (Apache 2.0).
export const ICONS = ${JSON.stringify(Object.fromEntries(paths), null, 2)};

export type IconName = keyof typeof ICONS;
`,
);
