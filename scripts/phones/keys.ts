import type { Keys } from './native-project';

const APP_ID = 'com.example.walks';

// Blank rather than left out, so that the shell's own values do not show through.
export const NO_KEYS: Keys = {
  env: { APP_ID: '', APPLE_SIGN_IN: '', GOOGLE_WEB_CLIENT_ID: '', GOOGLE_IOS_CLIENT_ID: '' },
  files: {},
};

export const PLACEHOLDER_KEYS: Keys = {
  env: {
    APP_ID,
    APPLE_SIGN_IN: 'true',
    GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
    GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  },
  files: {
    'google-services.json': JSON.stringify({
      project_info: { project_id: 'placeholder' },
      client: [{ client_info: { android_client_info: { package_name: APP_ID } } }],
    }),
    'GoogleService-Info.plist': `<plist version="1.0"><dict><key>BUNDLE_ID</key><string>${APP_ID}</string></dict></plist>`,
  },
};
