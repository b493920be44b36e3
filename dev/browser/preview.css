/* A phone draws no focus ring around a text field. */
input {
  outline: none;
}
