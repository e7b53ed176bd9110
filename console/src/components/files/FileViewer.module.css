.viewer {
  position: relative;
  display: flex;
  width: 100%;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--frame);
}

.stage {
  width: 100%;
  height: 100%;
  overflow: auto;
  border: 0;
  outline-offset: -2px;
}

.sheet {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: hidden;
  container-type: size;

  &[data-zoomed] {
    width: 250%;
    height: 250%;
  }

  & img {
    position: absolute;
    top: 50%;
    left: 50%;
    width: 100cqw;
    height: 100cqh;
    object-fit: contain;
    translate: -50% -50%;

    &[data-sideways] {
      width: 100cqh;
      height: 100cqw;
    }
  }
}

.tools {
  position: absolute;
  right: 12px;
  bottom: 12px;
  display: flex;
  padding: 2px;
  border-radius: 999px;
  background: var(--raised);
  box-shadow: var(--floating);
}
