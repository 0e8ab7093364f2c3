import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '@/lib/navigation/routes';

/** The web app's addresses. They sit under /app so that none collides with the API's. */
const config: NonNullable<LinkingOptions<StackRoutes>['config']> = {
  path: 'app',
  initialRouteName: 'Tabs',
  screens: {
    Welcome: 'welcome',
    Onboarding: 'start',
    Tabs: { screens: { Nearby: 'nearby', Walks: 'walks', Chats: 'chats', Me: 'me' } },
    DogDetail: 'dogs/:dogId',
    DogEditor: 'edit-dog/:dogId?',
    Notice: 'walks/:noticeId',
    NoticeEditor: 'edit-walk/:noticeId?',
    Chat: 'chats/:conversationId',
    Settings: 'settings',
    HomeArea: 'settings/home',
    Blocked: 'settings/blocked',
    About: 'about/:topic',
    Moderation: 'moderation',
  },
};

export const linking: LinkingOptions<StackRoutes> = { prefixes: [], config };

/** A moderator with no dog has no tabs to go back to from the console. */
export const linkingBeforeOnboarding: LinkingOptions<StackRoutes> = {
  ...linking,
  config: { ...config, initialRouteName: 'Onboarding' },
};
