<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0A1628" />
    <title>Sanara</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app has drawn something. */
      #root:empty {
        background: #0a1628 url('/icon-192.png') center / 160px no-repeat;
      }
      /* :where() has no specificity, so a component's own outline wins. */
      :where(:focus-visible) {
        outline: 2px solid #0b93d5;
        outline-offset: 1px;
      }
      /* A Box, PlainText and Scroller start out as React Native's View, Text and ScrollView do. */
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        box-sizing: border-box;
        min-width: 0;
        min-height: 0;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
      }
      :where(.text) {
        box-sizing: border-box;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.one-line) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      :where(.two-lines) {
        display: -webkit-box;
        max-width: 100%;
        overflow: clip;
        -webkit-box-orient: vertical;
        -webkit-line-clamp: 2;
      }
      :where(.scroller) {
        position: relative;
        flex: 1 1 auto;
        overflow: hidden auto;
        will-change: scroll-position;
      }
      /* Fills its parent. Contained, so that a change inside lays out nothing around it. */
      .layer {
        position: absolute;
        inset: 0;
        contain: strict;
        outline: 0;
      }
      /* A layer behind another is out of the keyboard's reach. It keeps its layout, and costs nothing meanwhile. */
      .covered {
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        .covered {
          visibility: hidden;
        }
      }
      /* A Touchable. The grey shows on light, dark and navy grounds alike. */
      .touchable {
        cursor: pointer;
        touch-action: manipulation;
      }
      @media (hover: hover) {
        .touchable:hover {
          background-image: linear-gradient(#7c8ca31f 0 0);
        }
      }
      .touchable:active {
        background-image: linear-gradient(#7c8ca352 0 0);
      }
    </style>
  </head>
  <body>
    <noscript>Sanara needs JavaScript. · Sanara a besoin de JavaScript. · يحتاج تطبيق صنّارة إلى جافاسكريبت.</noscript>
    <div id="root"></div>
  </body>
</html>
