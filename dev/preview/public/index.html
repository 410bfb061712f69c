<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Ridgenote</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        color-scheme: light dark;
      }
      #root {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 32px;
      }
      .phone {
        position: relative;
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
        user-select: none;
        background: Canvas;
      }
      .phone input,
      .phone textarea {
        outline: none;
      }
      /* Focusing a field must not scroll a sheet that is still sliding in. */
      .phone [role='dialog'],
      .phone [role='dialog'] > div {
        overflow: clip !important;
      }
      /* A covered screen keeps its size, as on a phone; a list of height 0 mounts every row. */
      .phone div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A multi-line input grows with its text on a phone. */
      .phone textarea {
        field-sizing: content;
      }
      .panel {
        display: none;
      }
      .story-index {
        align-self: stretch;
        flex: 1;
        overflow: auto;
        padding: 24px 48px;
        margin: 0;
        font: 14px/24px PretendardStd-Medium;
      }

      @media (min-width: 760px) {
        body {
          background: light-dark(#e2e5ec, #05070b);
        }
        .phone {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 28px;
          box-shadow:
            0 0 0 1px #8884,
            0 16px 48px #0003;
        }
        .panel {
          display: grid;
          gap: 8px;
          box-sizing: border-box;
          width: 300px;
          max-height: calc(100% - 32px);
          overflow: auto;
          padding: 20px;
          border-radius: 20px;
          background: light-dark(#fff, #181c24);
          color: light-dark(#1a1a1a, #f3f5f9);
          font: 13px/18px PretendardStd-Medium;
        }
        .panel h1,
        .panel h2,
        .panel p {
          margin: 0;
          font: inherit;
          overflow-wrap: anywhere;
        }
        .panel h1 {
          font: 17px PretendardStd-Bold;
        }
        .panel h2 {
          margin-top: 8px;
          font-family: PretendardStd-Bold;
        }
        .panel label,
        .panel .row {
          display: flex;
          align-items: center;
          justify-content: space-between;
          gap: 6px;
        }
        .panel button,
        .panel select {
          padding: 5px 8px;
          border: 1px solid #8886;
          border-radius: 8px;
          background: light-dark(#fff, #222733);
          color: inherit;
          font: inherit;
          cursor: pointer;
        }
        .panel .row button {
          flex: auto;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
