.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 290px;
  gap: 24px;
  align-items: start;

  @media (width < 85em) {
    grid-template-columns: minmax(0, 1fr);
  }
}
