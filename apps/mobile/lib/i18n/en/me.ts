export const me = { settings: 'Settings', moderation: 'Moderator console', noArea: 'Home area set' };
