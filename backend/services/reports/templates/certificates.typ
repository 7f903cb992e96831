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
#let fitted(words, width, height, sizes, ..style) = {
  let at(size) = text(size: size, ..style, isolate(words))
  let size = sizes.find(size => measure(at(size), width: width).height <= height)
  block(width: width, height: height, align(horizon, at(if size == none { sizes.last() } else { size })))
}

#let facing(form, phrase) = grid(
  columns: (1fr, 12mm, 1fr),
  align: (right + horizon, center + horizon, left + horizon),
  text(size: 14pt, form.latin.at(phrase)),
  rotate(45deg, square(size: 1.3mm, fill: colors.ocean)),
  text(size: 16pt, lang: "ar", form.arabic.at(phrase)),
)

#let details(lines, language, side) = align(side, for words in lines {
  fitted(words, 112mm, 6mm, (12pt, 9pt, 6pt), lang: language)
})

#let signature(form) = {
  line(length: 66mm, stroke: 0.5pt + colors.navy)
  v(1mm)
  fitted(form.signatoryName, 88mm, 8mm, (13pt, 10pt, 7pt), weight: "bold", fill: colors.navy)
  fitted(form.signatoryTitle, 88mm, 5mm, (10.5pt, 8pt, 5pt), fill: colors.quiet)
}

// Without a logo, the text moves up into its room.
#let lift = if picture == none { 4mm } else { 0mm }
#let across(depth, body) = place(top + center, dy: depth - lift, body)
#let beside-qr(height, body) = place(bottom + left, dx: 29mm, dy: -height, body)

// All of a page but the holder's name, code and QR.
#let blank(form) = block(width: 100%, height: 100%, {
  if picture != none { across(0mm, image(picture, width: 80mm, height: 17mm, fit: "contain")) }
  across(17.5mm - 2 * lift, fitted(form.organisationName, 240mm, 9mm, (14pt, 11pt, 8pt), weight: "bold"))
  across(29mm - lift, text(size: 32pt, weight: "bold", lang: "ar", fill: colors.navy, form.arabic.heading))
  across(45mm - lift, text(size: 17pt, weight: "bold", tracking: 1pt, fill: colors.navy, upper(form.latin.heading)))
  across(56mm, facing(form, "lead"))
  across(85mm, facing(form, "completed"))
  across(92mm, fitted(form.title, 240mm, 14mm, (21pt, 15pt, 9pt), weight: "bold", fill: colors.navy))
  across(108mm, grid(
    columns: (1fr, 1fr),
    inset: (x: 6mm),
    details(form.latin.details, data.language, right),
    grid.vline(stroke: hairline),
    details(form.arabic.details, "ar", left),
  ))
  place(bottom + center, image("seal.svg", width: 28mm))
  place(bottom + right, align(center, signature(form)))

  set text(size: 9pt, fill: colors.quiet)
  beside-qr(19mm, text(size: 10.5pt, lang: "ar", form.arabic.scan))
  beside-qr(14mm, form.latin.scan)
  beside-qr(0mm, fitted(data.address, 72mm, 7mm, (9pt, 6pt, 4pt)))
})

#let holder(certificate) = {
  across(63mm, fitted(certificate.fullName, 240mm, 20mm, (36pt, 28pt, 21pt, 13pt), weight: "bold", fill: colors.ocean))
  place(bottom + left, image(bytes(certificate.qr), format: "svg", width: 25mm))
  beside-qr(7.5mm, text(font: "DejaVu Sans Mono", size: 11pt, weight: "bold", fill: colors.navy, certificate.code))
}

#set document(title: data.forms.first().latin.heading)
#set page(paper: "a4", flipped: true, margin: (x: 24mm, y: 21mm), background: border)
#show: in-language.with(data.language)
#set text(fill: colors.text)
#set block(spacing: 0pt)

// One context for every measurement: with one inside it, Typst would lay a blank out again on each page.
#context {
  let blanks = data.forms.map(blank)
  data.certificates.map(certificate => place(blanks.at(certificate.form)) + holder(certificate)).join(colbreak())
}
