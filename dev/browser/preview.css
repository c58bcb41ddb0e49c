/* A phone draws no resize grip on a multiline input. */
textarea {
  resize: none;
}
