// One landscape page a certificate: French or English on the left, Arabic on the right, and names across both.
#import "style.typ": *

#let picture = file("logo")

#let scales = {
  let ring(x, y, radius) = place(dx: x - radius, dy: y - radius, circle(
    radius: radius,
    fill: white,
    stroke: 0.4pt + colors.ocean,
  ))
  let centres = ((0mm, 0mm), (6mm, 0mm), (3mm, 1.5mm), (0mm, 3mm), (6mm, 3mm), (3mm, 4.5mm))
  tiling(size: (6mm, 3mm), for (x, y) in centres { for radius in (3mm, 2.2mm, 1.4mm) { ring(x, y, radius) } })
}

// It stays 8 mm from the edge, which office printers cannot reach.
#let border = {
  let frame(margin, ..paint) = place(center + horizon, rect(
    width: 100% - 2 * margin,
    height: 100% - 2 * margin,
    ..paint,
  ))
  frame(8mm, fill: scales, stroke: 1.4pt + colors.navy)
  frame(14mm, fill: white, stroke: 0.8pt + colors.navy)
  frame(15.5mm, stroke: 0.4pt + colors.ocean)
}

// Sets users' words at the first size that fits, so that no length of name can spill onto a second page.
#let fitted(words, width, height, sizes, ..style) = context {
  let at(size) = text(size: size, ..style, isolate(words))
  let size = sizes.find(size => measure(at(size), width: width).height <= height)
  block(width: width, height: height, align(horizon, at(if size == none { sizes.last() } else { size })))
}

#let facing(certificate, phrase) = grid(
  columns: (1fr, 12mm, 1fr),
  align: (right + horizon, center + horizon, left + horizon),
  text(size: 14pt, certificate.latin.at(phrase)),
  rotate(45deg, square(size: 1.3mm, fill: colors.ocean)),
  text(size: 16pt, lang: "ar", certificate.arabic.at(phrase)),
)

#let details(lines, language, side) = align(side, for words in lines {
  fitted(words, 112mm, 6mm, (12pt, 9pt, 6pt), lang: language)
})

#let seal = image("seal.svg", width: 29mm)

#let proof(certificate) = grid(
  columns: (25mm, 1fr),
  column-gutter: 4mm,
  align: left + horizon,
  image(bytes(certificate.qr), format: "svg", width: 25mm),
  {
    set text(size: 9pt, fill: colors.quiet)
    [#text(lang: "ar", certificate.arabic.scan) \ #certificate.latin.scan \ ]
    text(font: "DejaVu Sans Mono", size: 10pt, weight: "bold", fill: colors.navy, certificate.code)
    fitted(data.address, 72mm, 7mm, (9pt, 6pt, 4pt))
  },
)

#let signature(certificate) = {
  v(14mm)
  line(length: 66mm, stroke: 0.5pt + colors.navy)
  v(1mm)
  fitted(certificate.signatoryName, 96mm, 8mm, (13pt, 10pt, 7pt), weight: "bold", fill: colors.navy)
  fitted(certificate.signatoryTitle, 96mm, 5mm, (10.5pt, 8pt, 5pt), fill: colors.quiet)
}

#let sheet(certificate) = {
  let at(top-offset, body) = place(top + center, dy: top-offset, block(width: 100%, body))
  let lift = if picture == none { 8mm } else { 0mm }
  if picture != none { at(0mm, image(picture, width: 80mm, height: 17mm, fit: "contain")) }
  at(17.5mm - 1.4 * lift, fitted(certificate.organisationName, 240mm, 9mm, (14pt, 11pt, 8pt), weight: "bold"))
  at(28mm - lift, text(size: 32pt, weight: "bold", lang: "ar", fill: colors.navy, certificate.arabic.heading))
  at(43mm - lift, text(size: 17pt, weight: "bold", tracking: 1pt, fill: colors.navy, upper(certificate.latin.heading)))
  at(56mm - lift / 2, facing(certificate, "lead"))
  at(63mm - lift / 2, fitted(
    certificate.fullName,
    240mm,
    20mm,
    (36pt, 28pt, 21pt, 13pt),
    weight: "bold",
    fill: colors.ocean,
  ))
  at(85mm - lift / 2, facing(certificate, "completed"))
  at(92mm - lift / 2, fitted(certificate.title, 240mm, 14mm, (21pt, 15pt, 9pt), weight: "bold", fill: colors.navy))
  at(108mm - lift / 2, grid(
    columns: (1fr, 1fr),
    inset: (x: 6mm),
    details(certificate.latin.details, data.language, right),
    grid.vline(stroke: hairline),
    details(certificate.arabic.details, "ar", left),
  ))
  place(bottom, grid(
    columns: (1fr, auto, 1fr),
    align: center + horizon,
    proof(certificate), seal, signature(certificate),
  ))
}

#set document(title: data.certificates.first().latin.heading)
#set page(paper: "a4", flipped: true, margin: (x: 24mm, y: 21mm), background: border)
#show: in-language.with(data.language)
#set text(fill: colors.text)
#set block(spacing: 0pt)

#data.certificates.map(sheet).join(pagebreak())
