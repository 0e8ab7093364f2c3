type Gate = <Result>(work: () => Promise<Result>, places?: number) => Promise<Result>;

/** Runs work in order of arrival, as soon as it has the places that it asks for. */
export function createGate(capacity: number): Gate {
  const waiting: { places: number; admit: () => void }[] = [];
  let free = capacity;

  function admitInOrder(): void {
    for (let next = waiting[0]; next && next.places <= free; next = waiting[0]) {
      waiting.shift();
      free -= next.places;
      next.admit();
    }
  }

  return async (work, places = 1) => {
    await new Promise<void>((admit) => {
      waiting.push({ places, admit });
      admitInOrder();
    });
    try {
      return await work();
    } finally {
      free += places;
      admitInOrder();
    }
  };
}
