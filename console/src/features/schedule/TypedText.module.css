.text {
  white-space: pre-line;
}
