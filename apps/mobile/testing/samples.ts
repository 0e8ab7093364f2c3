export const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const TIME = '2027-01-05T09:00:00.000Z';

export const aPhoto = (number = 1) => ({
  objectKey: `photo-key-${String(number).padStart(12, '0')}`,
  thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
  width: 1600,
  height: 1200,
  bytes: 300_000,
});

export const anAccount = (changes = {}) => ({
  id: uuid(9000),
  email: 'mia@example.com',
  nickname: 'Mia',
  role: 'owner',
  status: 'active',
  homePoint: { lat: 35.6586, lng: 139.7016 },
  areaName: 'Shibuya',
  onboarded: true,
  notifyRequests: true,
  notifyChat: true,
  notifyNotices: true,
  pledgeAcceptedAt: TIME,
  createdAt: TIME,
  ...changes,
});

export const aNearbyDog = (number, changes = {}) => ({
  id: uuid(number),
  ownerId: uuid(5000 + number),
  name: `Dog ${number}`,
  photo: aPhoto(number),
  size: 'small',
  birthYear: new Date().getFullYear() - 3,
  distanceKm: 0.4,
  tags: [],
  verified: false,
  ...changes,
});

export const aDogProfile = (number, changes = {}) => {
  const { ownerId, photo, ...card } = aNearbyDog(number);
  return {
    ...card,
    photos: [photo],
    sex: 'f',
    neutered: true,
    personality: [],
    personalityNote: '',
    walkPace: 'normal',
    walkLength: 'medium',
    walkPreference: '',
    cautions: '',
    firstMeetMemo: '',
    verifiedAt: null,
    owner: { id: ownerId, nickname: `Owner ${number}` },
    otherDogs: [],
    standing: { state: 'none' },
    ...changes,
  };
};

export const anOwnDog = (number, changes = {}) => {
  const { distanceKm, verified, verifiedAt, owner, otherDogs, standing, ...facts } = aDogProfile(number);
  const moderation = { proofStatus: 'none', proof: null, proofNote: '', hidden: false, hiddenNote: '' };
  return { ...facts, ...moderation, ownerId: anAccount().id, createdAt: TIME, ...changes };
};
