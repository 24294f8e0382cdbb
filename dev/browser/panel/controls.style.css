.field {
  display: grid;
  grid-template-columns: 1fr 196px;
  align-items: center;
  gap: 8px;
}

.actions {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
}

button,
input,
select {
  box-sizing: border-box;
  height: 36px;
  padding: 0 8px;
  border: 1px solid #cbdcd1;
  border-radius: 10px;
  background: #f9fffb;
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid #047857;
  outline-offset: 1px;
}

button {
  height: 40px;
  padding: 0 20px;
  border: 0;
  font-family: Literata-SemiBold, serif;
  cursor: pointer;
}

button:hover {
  filter: brightness(0.94);
}

button.primary {
  background: #047857;
  color: #fff;
}

button.danger {
  background: #fee2e2;
  color: #b91c1c;
}

button.link {
  height: 24px;
  padding: 0 0 0 8px;
  background: none;
  color: #047857;
  text-decoration: underline;
}
