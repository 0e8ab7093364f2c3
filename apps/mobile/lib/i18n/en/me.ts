export const me = { settings: 'Settings', noArea: 'Home area set' };
