/**
 * After a tap, a browser sends mouse events to whatever is under the finger by then. A phone sends
 * none, so a sheet that a gesture handler opens there keeps its focus and stays open.
 */
export function suppressEmulatedMouseEvents(): void {
  const handleTouchEnd = (event: TouchEvent) => {
    // Gesture Handler sets this inline style on its views. Buttons inside them keep their clicks.
    const isGestureView =
      event.target instanceof HTMLDivElement && event.target.style.touchAction === 'none';
    if (isGestureView && event.cancelable) event.preventDefault();
  };
  document.addEventListener('touchend', handleTouchEnd);
}
