export const settings = {
  account: 'Account',
  signedInAs: 'Signed in as {{email}}',
  rename: 'Change nickname',
  homeArea: 'Home area',
  blocked: 'Blocked owners',
  alerts: {
    title: 'Notifications',
    notifyRequests: 'Friend requests',
    notifyChat: 'Chat messages',
    notifyNotices: 'Walk notices nearby',
    footnote:
      'Alerts show only while the app is open. Nothing arrives while it is closed. Badges on the tabs always show.',
  },
  display: {
    title: 'Display',
    theme: 'Theme',
    language: 'Language',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
    en: 'English',
    ja: '日本語',
  },
  about: 'About',
  version: '$t(common.appName) {{version}}',
  contact: 'Contact us',
  noAppForLink: 'No app on this device can open that link.',
  signOut: {
    title: 'Sign out?',
    message: 'Your dogs and chats will be here when you come back. Unsent messages and drafts are discarded.',
  },
  deletion: {
    open: 'Delete account',
    instead: 'Delete my account instead',
    title: 'Delete your account?',
    removed:
      'Your email, home area, dogs, photos, walk notices, requests and blocks are erased at once. This can’t be undone.',
    messages: 'Messages that you sent stay in the other person’s chat, from “Deleted user”.',
    kept: 'Two things are kept: the evidence in reports that are still open, and, if anyone has blocked you, a scrambled form of your email for a year, so that signing up again doesn’t lift their block.',
    confirm: 'Delete my account',
    cancel: 'Keep my account',
  },
  pledge: {
    title: 'The pledge',
    why: 'Everyone here has promised the same. If you see an offer to sell, rehome or breed, please report it. Moderators can hide profiles and suspend accounts.',
    accepted: 'You accepted this on {{date}}.',
  },
  data: {
    title: 'Your data',
    home: {
      title: 'Where you live',
      text: 'We keep a 200 m square, never your exact position, and we don’t follow you. Owners within 3 km see only a rounded distance. By comparing distances, someone determined could work out your square, but nothing finer.',
    },
    email: {
      title: 'Your email',
      text: 'Your email, and your Apple or Google ID if you use one, only sign you in. Other owners never see them.',
    },
    dogs: {
      title: 'Your nickname and dogs',
      text: 'Seen by owners within 3 km of your home or your walk notices, by those you share a request or a chat with, and by moderators. Location tags are removed from photos.',
    },
    proofs: {
      title: 'Vaccination proofs',
      text: 'Only you and moderators see them. Others see just the verified badge.',
    },
    notices: {
      title: 'Walk notices',
      text: 'Owners who live within 3 km of the place see its exact pin and time, so choose somewhere public. Once a walk is over only you see it, and it is deleted after {{days}} days.',
    },
    chats: {
      title: 'Chats and reports',
      text: 'A chat is shown only to the two of you. If one of you reports it, moderators see its latest messages. Chats are not end-to-end encrypted, so whoever runs this server could read them. Nobody is told that they were blocked or reported.',
    },
    services: {
      title: 'Other companies',
      text: 'Where the street map is used, Mapbox learns which area is on screen. The phone app may send crash reports to Firebase, without your account or your content. There are no ads.',
    },
    deletion: {
      title: 'If you delete your account',
      text: '$t(settings.deletion.removed)\n\n$t(settings.deletion.messages)\n\n$t(settings.deletion.kept)',
    },
  },
  credits: {
    title: 'Data credits',
    places: 'Place names and populations',
    licence: 'The licence for GeoNames data',
    coastlines: 'Coastlines, in the public domain',
    streets: 'Street map © Mapbox © OpenStreetMap',
  },
  providers: {
    or: 'or',
    apple: 'Sign in with Apple',
    google: 'Sign in with Google',
    failed: 'That sign-in didn’t go through. Try again, or use an emailed code.',
  },
  crash: {
    title: 'Something went wrong',
    body: 'Sorry, the app ran into a problem. Everything that you saved is safe.',
    restart: 'Restart',
  },
};
