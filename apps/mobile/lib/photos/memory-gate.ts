import type { Size } from './picture';

const PLACES = 2;
const LARGE_PIXELS = 24_000_000;

const waiting: { places: number; admit: () => void }[] = [];
let freePlaces = PLACES;

function admitInOrder(): void {
  for (let next = waiting[0]; next && next.places <= freePlaces; next = waiting[0]) {
    waiting.shift();
    freePlaces -= next.places;
    next.admit();
  }
}

/** Runs `work` once there is memory for the picture: two at a time, or one large one alone. */
export async function withMemoryFor<Result>(size: Size, work: () => Promise<Result>): Promise<Result> {
  const places = size.width * size.height > LARGE_PIXELS ? PLACES : 1;
  await new Promise<void>((admit) => {
    waiting.push({ places, admit });
    admitInOrder();
  });
  try {
    return await work();
  } finally {
    freePlaces += places;
    admitInOrder();
  }
}
