/* A phone draws no resize grip on a multiline input. */
textarea {
  resize: none;
}

/* A browser ignores TextInput's selectionColor. */
::selection {
  background-color: color-mix(in srgb, var(--color-primary) 35%, transparent);
}
