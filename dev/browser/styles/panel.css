.panel {
  display: none;
  flex-direction: column;
  gap: 10px;
  inset: 0 auto 0 calc(var(--frame-left) + 426px);
  width: 390px;
  height: calc(var(--frame-height) + 16px);
  margin: auto 0;
  padding: 0;
  border: 0;
  background: none;
  scrollbar-width: thin;

  @media (min-width: 860px) {
    display: flex;
  }

  > header {
    flex: none;
    padding: 0 4px;
  }

  > header a {
    color: var(--accent);
    font-family: Poppins-Medium;
    text-decoration: none;
  }
}

.card {
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--page);

  > header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    padding: 12px 16px 4px;
  }

  > div {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 6px;
    overflow-y: auto;
    padding: 4px 12px 12px;
    scrollbar-width: thin;
  }

  /* It takes the spare height, so that no control moves when a notification arrives. */
  &[aria-label='Notifications'] {
    flex: 1 0 150px;
  }
}

.empty {
  margin: auto;
  text-align: center;
}

.ongoing {
  display: grid;
  border-radius: 14px;
  background: var(--tile);

  .pill {
    justify-self: start;
    margin: 0 0 10px 44px;
  }
}

.alert .icon {
  color: var(--over);
}

.notice .icon {
  color: var(--near);
}

.sound {
  background: linear-gradient(var(--tint), var(--tint)) left / 0% 100% no-repeat var(--tile);
}

.file {
  position: relative;

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--accent);
    outline-offset: 1px;
  }
}
