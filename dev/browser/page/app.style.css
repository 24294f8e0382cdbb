html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

.notice {
  display: grid;
  flex: 1;
  place-content: center;
  padding: 32px;
  background: #f7faf8;
  color: #475569;
  font:
    16px/24px Literata-Regular,
    serif;
  text-align: center;
}

.notice h1 {
  margin: 0;
  color: #0f172a;
  font:
    22px/29px Literata-Bold,
    serif;
}
