#import "style.typ": *

#show: report.with(title: data.title, kicker: data.kicker)

#let figure-set((labels, rows), title) = {
  let most = calc.max(1, ..rows.map(row => row.bar))
  let bar(row) = block(width: 100% * row.bar / most, height: 2mm, radius: 1mm, fill: colors.ocean)
  set text(size: 10pt)
  listing(
    (title, "", ..labels),
    rows.map(row => (isolate(row.name), bar(row), ..row.figures.map(isolate))),
    columns: (1fr, 20mm) + (auto,) * labels.len(),
    align: (x, _) => horizon + if x < 2 { start } else { center },
    inset: (x: 2mm, y: 1.1mm),
  )
}

#let breakdown((title, sets)) = for (index, part) in sets.filter(part => part.rows.len() > 0).enumerate() {
  block(breakable: part.rows.len() > 12, above: if index == 0 { 6mm } else { 3mm }, {
    if index == 0 { heading(title) }
    // A later set may start a page, so it repeats the title.
    figure-set(part, if index == 0 { "" } else { title })
  })
}

#facts(data.scope)
#v(2mm)
#let counted-tiles(items) = tiles(items.map(item => (label: item.unit, value: item.value)))
#for three in data.totals.chunks(3) { block(spacing: 3mm, counted-tiles(three)) }

#for table in data.tables { breakdown(table) }

#if data.headCounts.items.len() > 0 {
  heading(data.headCounts.title)
  block(breakable: false, counted-tiles(data.headCounts.items))
}

#definitions(data.definitions)
