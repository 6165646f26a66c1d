body {
  background: #dce3ec;
  color: #10304f;
  display: flex;
  flex-wrap: wrap;
  font: 13px/20px Poppins-Regular;
  gap: 32px;
  justify-content: center;
  margin: 16px;
}
.phone {
  border: 8px solid #0c1624;
  border-radius: 36px;
  display: flex;
  flex-direction: column;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  width: 390px;
}
.status-bar {
  background: #10375c;
  height: 24px;
}
@media (prefers-color-scheme: dark) {
  .status-bar {
    background: #132c49;
  }
}
iframe {
  border: 0;
  flex: 1;
}
aside {
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  width: 380px;
}
h1 {
  font: 18px Poppins-SemiBold;
  margin: 0 0 8px;
}
h2 {
  flex-basis: 100%;
  font: 14px Poppins-SemiBold;
  margin: 0;
}
section {
  align-items: center;
  background: white;
  border-radius: 12px;
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  margin-bottom: 8px;
  padding: 12px;
}
button,
input,
select {
  border: 1px solid #8696a9;
  border-radius: 8px;
  font: inherit;
  padding: 4px 8px;
}
dl,
dd {
  margin: 0;
}
dl:empty::after {
  content: 'Nothing yet';
}
dt {
  font-family: Poppins-Medium;
}
dd {
  color: #55667a;
  margin-bottom: 6px;
  max-height: 120px;
  overflow-y: auto;
  white-space: pre-line;
}
form {
  display: flex;
  gap: 8px;
  width: 100%;
}
form input {
  flex: 1;
  min-width: 0;
}
