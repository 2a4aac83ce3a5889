/** Props that let the space bar work a radio or checkbox; a browser does that only for buttons. */
export const pressOnSpace = (press) => ({
  onKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  }
});
