.system {
  box-sizing: border-box;
  color: var(--text);
  font:
    14px/21px Poppins-Regular,
    sans-serif;

  h2 {
    margin: 0;
    font: 20px/30px Poppins-SemiBold;
  }

  h3,
  strong {
    display: block;
    margin: 0;
    font: 14px/21px Poppins-Medium;
  }

  small {
    display: block;
    color: var(--quiet);
    font-size: 12px;
    line-height: 18px;
  }

  a,
  button,
  label,
  input {
    cursor: pointer;
  }

  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 1px;
  }

  button:enabled:hover,
  a:hover {
    filter: contrast(0.9);
  }

  button:enabled:active,
  a:active {
    opacity: 0.7;
  }

  :disabled {
    cursor: not-allowed;
    opacity: 0.5;
  }
}

.line,
.tile {
  display: flex;
  align-items: center;
  gap: 8px;
}

.line {
  min-height: 30px;
}

.tile {
  padding: 9px 12px;
  border: 0;
  border-radius: 14px;
  background-color: var(--tile);
  color: inherit;
  font: inherit;
  text-align: left;
}

.grow {
  flex: 1;
  overflow-wrap: anywhere;
}

.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.icon {
  display: grid;
  flex: 0 0 24px;
  place-items: center;
  color: var(--accent);
}

.pill {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  min-height: 30px;
  padding: 0 10px;
  border: 1px solid var(--control);
  border-radius: 99px;
  background: var(--page);
  color: inherit;
  font: 12px/18px Poppins-Medium;
  text-decoration: none;

  &.chosen,
  &[aria-pressed='true'] {
    border-color: var(--fill);
    background: var(--fill);
    color: #fff;
  }
}

.switch {
  appearance: none;
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 8.5px, #fff0 9.5px) left / 24px no-repeat var(--control);
  transition: background 120ms;

  &:checked {
    background-color: var(--fill);
    background-position: right;
  }
}

.date-wheel {
  box-sizing: border-box;
  width: 100%;
  height: 52px;
  padding: 0 20px;
  border: 1px solid var(--control);
  border-radius: 26px;
  background: none;
  color: var(--text);
  font: 16px/24px Poppins-Medium;

  &:invalid {
    border-color: var(--over);
    outline-color: var(--over);
  }
}

.scrim {
  flex: 1;
  background: #0006;
}

.sheet {
  position: absolute;
  inset: auto -1px -1px;
  display: grid;
  gap: 8px;
  padding: 16px 16px 20px;
  border: 1px solid var(--outline);
  border-radius: 20px 20px 0 0;
  background: var(--page);

  .line,
  .pill {
    min-height: 48px;
    font-size: 14px;
  }
}
