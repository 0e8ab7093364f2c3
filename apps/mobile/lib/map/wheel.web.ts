import type { Pixel } from './camera';

const WHEEL_PIXELS_PER_LEVEL = 200;

export function listenToWheel(view: HTMLElement, onZoom: (levels: number, focus: Pixel) => void): () => void {
  const onWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = view.getBoundingClientRect();
    onZoom(-event.deltaY / WHEEL_PIXELS_PER_LEVEL, { x: event.clientX - left, y: event.clientY - top });
  };
  view.addEventListener('wheel', onWheel, { passive: false });
  return () => view.removeEventListener('wheel', onWheel);
}
