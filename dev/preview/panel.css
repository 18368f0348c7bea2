* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: linear-gradient(135deg, #e4f6ec, #f9f9ff 60%) fixed;
  color: #0f172a;
  font:
    14px/20px Manrope-Medium,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 48px;
  padding: 20px;
}

.phone {
  padding: 10px;
  border-radius: 54px;
  background: #111827;
  box-shadow:
    0 0 0 2px #475569,
    0 24px 60px rgb(15 23 42 / 28%);
}

.phone iframe {
  display: block;
  width: 390px;
  height: clamp(600px, 100vh - 60px, 844px);
  border: 0;
  border-radius: 44px;
  background: #006b2c;
}

aside {
  display: grid;
  gap: 12px;
  width: 480px;
}

h1 {
  font:
    26px/34px Manrope-ExtraBold,
    sans-serif;
}

h2 {
  font:
    11px/15px Manrope-Bold,
    sans-serif;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

h2,
p,
small {
  color: #526076;
}

[role='alert'] {
  color: #b91c1c;
}

section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 18px;
  background: #fff;
  box-shadow: 0 2px 10px rgb(15 23 42 / 5%);
}

.grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.row,
.code,
label {
  display: flex;
  align-items: center;
  gap: 8px;
}

button,
select {
  padding: 8px 10px;
  border: 1px solid #e2e2ec;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font:
    13px/18px Manrope-Bold,
    sans-serif;
  text-align: left;
  white-space: nowrap;
  cursor: pointer;
}

select {
  flex: 1;
  width: 0;
}

button:hover {
  border-color: #006b2c;
  background: #e6f6ec;
}

small {
  display: block;
  font:
    12px/16px Manrope-Medium,
    sans-serif;
}

output {
  margin-left: auto;
  padding: 4px 12px;
  border-radius: 10px;
  background: #dcf3e7;
  color: #006b2c;
  font:
    16px/24px Manrope-ExtraBold,
    sans-serif;
  user-select: all;
}

[role='switch'] {
  width: 38px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px
    no-repeat #94a3b8;
  appearance: none;
  cursor: pointer;
  transition: background 120ms;
}

[role='switch']:checked {
  background-color: #006b2c;
  background-position: right;
}
