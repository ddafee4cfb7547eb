/* Inter's Latin letters alone: a seventh of the app's files. Text shows before they arrive. */
@font-face {
  font-family: Inter_400Regular;
  src: url('inter-400.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter_500Medium;
  src: url('inter-500.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter_600SemiBold;
  src: url('inter-600.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter_700Bold;
  src: url('inter-700.woff2');
  font-display: swap;
}

body {
  margin: 0;
  font:
    16px/1.6 Inter_400Regular,
    system-ui,
    sans-serif;
  color: #374151;
}
h1,
h2,
strong {
  font-family: Inter_700Bold, system-ui, sans-serif;
  font-weight: normal;
  color: #111827;
}

/* The pages that React draws. */
#root {
  position: fixed;
  inset: 0;
  display: flex;
}
#root > p {
  margin: auto;
  padding: 20px;
  text-align: center;
}

/* The privacy policy and the terms. */
.document {
  max-width: 640px;
  margin: auto;
  padding: 20px 20px 48px;
  overflow-wrap: break-word;
}
.document h1 {
  margin: 24px 0 0;
  font-size: 28px;
  line-height: 1.2;
  letter-spacing: -0.5px;
}
.document h2 {
  margin: 32px 0 -8px;
  font-size: 18px;
}
.document ul {
  padding-left: 20px;
}
.document li + li {
  margin-top: 8px;
}
.document a {
  color: #2563eb;
}
.document header a {
  display: inline-flex;
  align-items: center;
  gap: 12px;
  font-size: 20px;
  text-decoration: none;
}
.document header img {
  border-radius: 12px;
}
