// What every PDF shares. `data` needs `language`, and `report` also what renderOnLetterhead adds.
#let data = json(bytes(sys.inputs.data))

// The bytes handed to renderPdf under that name, or none.
#let file(name) = if name in json(bytes(sys.inputs.files)) { read("/files/" + name, encoding: none) }

#let colors = (
  navy: rgb("#0A1628"),
  ocean: rgb("#0077B6"),
  aqua: rgb("#44DBE9"),
  text: rgb("#1F2937"),
  quiet: rgb("#5F6875"),
  line: rgb("#D5DDE7"),
  idle: rgb("#EDF2F7"),
  success: rgb("#166534"),
  warning: rgb("#92400E"),
  warning-tint: rgb("#FEF3C7"),
  danger: rgb("#B01C1C"),
  danger-tint: rgb("#FEE2E2"),
)
#let hairline = 0.5pt + colors.line

// Keeps a name, date or phone in its own direction, whatever the line around it.
#let isolate(value) = if value != none {
  str(value).split("\n").map(line => "\u{2068}" + line + "\u{2069}").join("\n")
}

#let quiet(body) = text(size: 0.88em, fill: colors.quiet, body)

// The typeface and direction of a language. Libertinus has the ɓ, ɗ and ƴ that Amiri lacks.
#let in-language(language, body) = {
  set text(font: ("Amiri", "Libertinus Serif"), lang: language, top-edge: 0.8em, bottom-edge: -0.3em)
  // Amiri's Arabic full stop, used as a decimal point, would read as the digit ٠.
  show ".": set text(font: "Libertinus Serif")
  set par(leading: 0.35em, spacing: 0.7em)
  body
}

#let letterhead = {
  let logo = file("logo")
  grid(
    columns: (auto, 1fr, auto),
    align: horizon,
    if logo != none {
      context {
        let size = measure(image(logo))
        let fit = if size.width > 3 * size.height { (width: 45mm) } else { (height: 15mm) }
        grid(columns: (auto, 4mm), image(logo, ..fit))
      }
    },
    text(size: 13pt, weight: "bold", fill: colors.navy, isolate(data.organisation)),
    grid(columns: (6mm, auto), none, quiet(data.issued)),
  )
  line(length: 100%, stroke: 1.2pt + colors.ocean)
}

// An A4 document with the letterhead, a title and numbered pages: `#show: report.with(title: …)`.
// `header` tops each page after the first, and `closing` ends every page.
#let report(title: "", kicker: none, header: none, closing: none, body) = in-language(data.language, {
  set document(title: title)
  set text(size: 11pt, fill: colors.text)
  set page(
    paper: "a4",
    margin: (x: 16mm, top: if header == none { 16mm } else { 22mm }, bottom: if closing == none { 20mm } else { 32mm }),
    header: context if here().page() > 1 { header },
    header-ascent: 3mm,
    footer: closing + context quiet(grid(
      columns: (1fr, auto),
      column-gutter: 8mm,
      isolate(title), text(dir: ltr, counter(page).display("1 / 1", both: true)),
    )),
  )
  show heading: set text(size: 13pt, fill: colors.ocean)
  show heading: set block(above: 7mm, below: 2.5mm)

  letterhead
  v(3mm)
  if kicker != none { block(below: 2.5mm, text(size: 12pt, weight: "bold", fill: colors.ocean, kicker)) }
  block(below: 6mm, text(size: 21pt, weight: "bold", fill: colors.navy, isolate(title)))
  body
})

// Headline figures side by side, from items of `(label, value)`.
#let tiles(items) = grid(
  columns: items.map(_ => 1fr),
  column-gutter: 3mm,
  fill: colors.idle,
  inset: 3mm,
  align: center,
  ..items.map(item => [#text(size: 18pt, weight: "bold", fill: colors.navy, isolate(item.value)) \ #quiet(item.label)]),
)

// Labelled values in columns, from items of `(label, value)`.
#let facts(items, columns: 3) = grid(
  columns: (1fr,) * columns,
  gutter: 4mm,
  ..items.map(item => grid.cell(colspan: item.at("span", default: 1))[#quiet(item.label) \ #isolate(item.value)]),
)

// A table whose headings repeat on each page. `rows` and `totals` hold cells; `options` are a table's own.
#let listing(headings, rows, totals: none, split-rows: false, ..options) = {
  set table.cell(breakable: split-rows)
  table(
    columns: headings.len(),
    align: start + horizon,
    inset: (x: 2mm, y: 1.6mm),
    stroke: (_, _) => (bottom: hairline),
    fill: (_, y) => if y == 0 { colors.idle },
    ..options,
    table.header(..headings.map(heading => text(size: 0.9em, weight: "bold", heading))),
    ..rows.flatten(),
    ..if totals != none { totals.map(strong) },
  )
}

// What the figures mean, from a `title` and `items` of `(label, value)`.
#let definitions((title, items)) = block(breakable: false, above: 7mm, {
  heading(title)
  set text(size: 10pt)
  grid(
    columns: (auto, 1fr),
    column-gutter: 5mm,
    row-gutter: 2.5mm,
    ..items.map(item => (strong(item.label), item.value)).flatten(),
  )
})
