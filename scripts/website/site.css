@font-face {
  font-family: Nunito;
  src: url(regular.ttf);
}
@font-face {
  font-family: Nunito;
  src: url(bold.ttf);
  font-weight: bold;
}
@page {
  size: A4;
  margin: 13mm;
}

body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 12px;
  background: #f8f9fa;
  color: #212529;
  font:
    1.0625rem/1.5 Nunito,
    sans-serif;
}
header {
  display: flex;
  gap: 12px;
  align-items: center;
  padding-bottom: 8px;
  border-bottom: 3px solid #00796b;
}
header p {
  margin: 0;
  color: #00796b;
  font-weight: bold;
}
h1 {
  margin: 0;
  font-size: 1.4em;
  line-height: 1.2;
}
h2 {
  margin: 0 0 0.3em;
  color: #00695c;
  font-size: 1.1em;
}
h2 small {
  color: #495057;
  font-size: 0.72em;
  font-weight: normal;
  white-space: nowrap;
}
p {
  margin: 0.35em 0;
}
a {
  display: inline-block;
  padding: 10px 0;
  color: #00695c;
}
section {
  margin: 12px 0;
  padding: 16px;
  border-radius: 12px;
  background: #fff;
  box-shadow: 0 2px 6px #0f172a17;
  overflow-x: auto;
}
svg {
  overflow: visible;
  fill: currentColor;
  stroke: currentColor;
  stroke-width: 12;
}
pre {
  padding: 0.6em;
  border-radius: 8px;
  background: #f1f3f5;
  font-size: 0.85em;
  overflow-x: auto;
}
table {
  margin: 0.4em auto;
  border-collapse: collapse;
  font-size: 0.9em;
}
td {
  min-width: 1.5em;
  padding: 0.2em 0.4em;
  border: 1px solid #80cbc4;
  text-align: center;
}
tr:first-child {
  background: #e0f2f1;
  font-weight: bold;
}

.answer {
  background: #e8f5e9;
}
.stars {
  color: #b34700;
}
.display {
  text-align: center;
}
.glued {
  white-space: nowrap;
}
.item {
  display: flex;
  gap: 0.5em;
  align-items: baseline;
}
.item > b {
  color: #00796b;
}
.figure {
  display: block;
  max-width: 100%;
  height: auto;
  margin: 0.4em auto;
}
.table {
  overflow-x: auto;
}
.shapes {
  position: absolute;
  width: 0;
  height: 0;
}
.pupil {
  display: none;
}

@media print {
  svg {
    stroke: none;
  }
  body {
    max-width: none;
    padding: 0;
    background: none;
    font-size: 10pt;
    line-height: 1.4;
  }
  nav {
    display: none;
  }
  section {
    margin: 0 0 5mm;
    padding: 0;
    border-radius: 0;
    box-shadow: none;
    overflow: visible;
    break-inside: avoid;
  }
  pre {
    white-space: pre-wrap;
  }
  .pupil {
    display: grid;
    grid-template-columns: 2fr 1fr 1fr;
    margin: 4mm 0;
  }
  .sheet {
    columns: 2;
    column-gap: 8mm;
    column-rule: 1px solid #dee2e6;
  }
  .figure {
    zoom: 0.85;
  }
  .true-size {
    zoom: 1;
    width: var(--printed);
    max-width: none;
  }
  section:has(.true-size) {
    column-span: all;
    margin-top: 5mm;
  }
  .table {
    overflow: visible;
  }
}
