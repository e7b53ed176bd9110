.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 350px;
  gap: 32px;
  align-items: start;

  @media (width < 56em) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.preview {
  position: sticky;
  top: 0;
}
