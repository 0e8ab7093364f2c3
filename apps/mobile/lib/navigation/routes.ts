import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Nearby: undefined; Walks: undefined; Chats: undefined; Me: undefined };

export type StackRoutes = {
  Welcome: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  DogDetail: { dogId: string };
  DogEditor: { dogId?: string } | undefined;
  Notice: { noticeId: string };
  NoticeEditor: { noticeId?: string } | undefined;
  Chat: { conversationId: string };
  Settings: undefined;
  HomeArea: undefined;
  Blocked: undefined;
  About: { topic: 'pledge' | 'data' | 'credits' };
  Moderation: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its route types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
