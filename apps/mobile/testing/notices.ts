import { aPhoto, uuid } from './samples';

export const aNotice = (number, startsAt, changes = {}) => ({
  id: uuid(number),
  ownerId: uuid(9000),
  owner: { id: uuid(9000), nickname: 'Mia' },
  dogId: uuid(1),
  dog: { id: uuid(1), name: 'Mugi', photo: aPhoto(), hasCautions: false },
  startsAt: new Date(startsAt).toISOString(),
  durationMin: 30,
  point: { lat: 35.66, lng: 139.71 },
  approximate: false,
  placeName: 'North gate',
  note: '',
  status: 'upcoming',
  createdAt: '2027-01-05T09:00:00.000Z',
  ...changes,
});
