import texts from "@lednacek/i18n/locales/cs/device.json";

const { permissions } = texts;

/** Left alone, these plugins ask for more than the app uses, and in English. */
export const permissionPlugins: [string, object][] = [
  [
    "expo-location",
    {
      locationWhenInUsePermission: permissions.location,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // Never asked for, but the library links motion code and Apple then demands a text.
      motionUsagePermission: permissions.motion,
    },
  ],
  [
    "expo-calendar",
    {
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: permissions.calendar,
      calendarPermission: permissions.calendar,
      remindersPermission: false,
    },
  ],
  [
    "expo-image-picker",
    {
      photosPermission: permissions.photos,
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  [
    "expo-media-library",
    {
      photosPermission: permissions.photos,
      savePhotosPermission: permissions.gallery,
      granularPermissions: [],
    },
  ],
  ["expo-secure-store", { faceIDPermission: false }],
];

/** The template and the libraries' own manifests would bring these in. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  "com.google.android.gms.permission.AD_ID",
];
