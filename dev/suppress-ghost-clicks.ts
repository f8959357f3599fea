/**
 * A browser follows a tap with a click on whatever then lies under the finger, which a phone never
 * does. If a gesture has opened a screen or a sheet by then, that click would press something on it.
 */
export function suppressGhostClicks(): void {
  let pressedNode: Node | null = null;
  window.addEventListener('pointerdown', ({ target }) => (pressedNode = target as Node), true);
  window.addEventListener(
    'click',
    (event) => {
      const isTouch = (event as PointerEvent).pointerType === 'touch';
      const clickedControl = (event.target as Element).closest('[role], [tabindex]');
      if (isTouch && clickedControl && !clickedControl.contains(pressedNode))
        event.stopPropagation();
    },
    true,
  );
}
