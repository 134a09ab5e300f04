/** A browser ends a mouse drag with a click, which would press the control under the pointer. */
export function suppressNextClick(): void {
  window.addEventListener('click', (event) => event.stopPropagation(), {
    capture: true,
    once: true,
  });
}
