/* On a phone, left and right text alignment mean start and end. */
body .text-left {
  text-align: start;
}
body .text-right {
  text-align: end;
}
