* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 30rem;
  margin: auto;
  padding: 8vh 1rem 2rem;
  background: #f8f9fa;
  color: #1f2937;
  font:
    1rem/1.5 system-ui,
    sans-serif;
}
main {
  overflow: hidden;
  border-radius: 12px;
  background: #fff;
  box-shadow: 0 1px 4px #0a162826;
}
header {
  padding: 1.75rem 1.5rem 1.5rem;
  text-align: center;
}
h1 {
  font-size: 1.3rem;
}
svg {
  width: 3.5rem;
  padding: 0.5rem;
  border-radius: 50%;
  background: currentColor;
  fill: none;
  stroke: #fff;
  stroke-width: 2.4;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.valid {
  background: #dcfce7;
  color: #166534;
}
.revoked {
  background: #fee2e2;
  color: #b01c1c;
}
.failed {
  background: #fef3c7;
  color: #92400e;
}
.asking {
  background: #e4f5fd;
  color: #006ba4;
}
dl {
  padding: 0.5rem 1.5rem 1.5rem;
}
dt,
p {
  color: #5f6875;
  font-size: 0.9rem;
}
dt {
  margin-top: 1rem;
}
dd {
  font-size: 1.15rem;
  font-weight: 600;
  overflow-wrap: anywhere;
  text-wrap: balance;
}
p {
  padding: 1rem 1.5rem;
  border-top: 1px solid #e2e8f0;
}
form {
  display: grid;
  gap: 0.75rem;
  padding: 1.5rem;
}
input,
button {
  width: 100%;
  min-height: 3rem;
  padding: 0 0.75rem;
  border: 1px solid #5f6875;
  border-radius: 8px;
  font: inherit;
}
button {
  border: 0;
  background: #0077b6;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
nav {
  display: flex;
  justify-content: center;
  margin-top: 1rem;
}
a {
  padding: 0.75rem 1rem;
  color: #006ba4;
}
a[aria-current='true'] {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
