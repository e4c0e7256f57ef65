.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
  gap: 12px;
  box-sizing: border-box;
  width: min(100%, 740px);
  max-height: var(--content-height);
  overflow-y: auto;
  font-size: 13px;

  h1 {
    grid-column: 1 / -1;
    margin: 0;
    font-size: 18px;
  }

  h2 {
    margin: 0;
    color: var(--primary-color);
    font-size: 14px;
  }

  p {
    margin: 0;
    color: var(--secondary-text-color);
    overflow-wrap: anywhere;
  }

  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 12px 14px;
    border-radius: 10px;
    background: #fff;
  }

  button,
  select,
  input[type='text'] {
    box-sizing: border-box;
    height: 30px;
    padding: 0 8px;
    border: 1px solid #7d8896;
    border-radius: 6px;
    background: #fff;
    color: inherit;
    font: inherit;
  }

  select,
  input[type='text'],
  input[type='file'] {
    flex: none;
    width: 150px;
  }

  /* The input is emptied after each load, so its own status text is hidden. */
  input[type='file'] {
    color: transparent;
  }

  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    margin: 3px 0;
    accent-color: var(--primary-color);
  }

  button {
    background: #f2f5f9;
    cursor: pointer;
  }

  button:hover {
    background: #e1e8f2;
  }

  select:focus {
    outline: 2px solid var(--primary-color);
  }

  [role='alert'] {
    color: var(--error-color);
  }
}

.panel-column {
  display: grid;
  align-content: start;
  gap: 12px;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.cue-log {
  /* A reversed column stays scrolled to its end as entries arrive. */
  display: flex;
  flex-direction: column-reverse;
  height: 150px;
  padding: 6px 8px;
  overflow-y: auto;
  border-radius: 6px;
  background: #f2f5f9;

  ol {
    margin: 0 0 auto;
    padding: 0;
  }

  li {
    display: flex;
    gap: 8px;
    padding: 2px 0;
  }

  time {
    color: var(--secondary-text-color);
    font-variant-numeric: tabular-nums;
  }
}

@media (width < 800px) {
  .panel {
    max-height: none;
    padding: 16px;
  }
}
