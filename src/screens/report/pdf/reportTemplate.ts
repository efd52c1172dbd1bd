import type { Fact } from "../../../i18n/descriptions/Fact";
import { palettes } from "../../../styles/tokens";

// Mustache resolves a name that an object lacks in the enclosing objects, so the optional names
// below are unique across the views.

export interface ReportView {
  language: string;
  documentTitle: string;
  fileName: string;
  checkTime: string;
  verdict: string;
  verdictColor: string;
  headline: string;
  caveat: string;
  notices: { title: string; body: string }[];
  media: MediaView;
  sections: SectionView[];
  footer: string;
}

interface FigureView {
  uri: string;
  caption: string;
}

export interface MediaView {
  picture?: FigureView;
  /** The CSS position of the mark's outline within the picture. */
  markStyle?: string;
  closeUp?: FigureView;
  frames?: FigureView[];
  waveformPath?: string;
  /** Why the report has no picture. */
  omission?: string;
}

export interface SectionView {
  heading: string;
  evidence?: EvidenceView[];
  history?: { historyCaveat: string | null; steps: { title: string; detail: string }[] };
  facts?: Fact[];
  sha256?: string;
  paragraphs?: string[];
}

export interface EvidenceView {
  title: string;
  summary: string;
  location: string | null;
  badges: string[];
  field: string;
  value: string;
}

export const WAVEFORM_SIZE = { width: 500, height: 70 };

const colors = palettes.light;

const STYLESHEET = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 10pt/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.foreground}; overflow-wrap: anywhere }
code { font: 8.5pt/1.5 Menlo, monospace }
h1 { margin: 8pt 0 3pt; font-size: 19pt; line-height: 1.25 }
h2 { margin-bottom: 4pt; font-size: 8.5pt; letter-spacing: 0.6pt; text-transform: uppercase; color: ${colors.foregroundMuted}; break-after: avoid }
header { display: flex; justify-content: space-between; gap: 24pt; margin-bottom: 16pt; padding-bottom: 8pt; border-bottom: 3pt solid ${colors.primary} }
header > strong { flex: none; font-size: 14pt }
header > p { text-align: right }
section { margin-top: 16pt; break-inside: avoid }
section.findings { break-inside: auto }
footer { margin-top: 10pt; break-before: avoid }
figcaption, .small { padding-top: 3pt; font-size: 8.5pt; color: ${colors.foregroundMuted} }
img { display: block; max-width: 100%; background: ${colors.surfaceElevated} }
ol { padding-left: 16pt }
li { padding: 1pt 0; break-inside: avoid }
.muted { color: ${colors.foregroundMuted} }
.verdict { display: inline-block; padding: 4pt 13pt; border-radius: 20pt; font-size: 13pt; color: ${colors.onVerdict} }
.figures { display: flex; align-items: flex-start; gap: 12pt; margin-top: 14pt; break-inside: avoid }
.picture { position: relative; width: fit-content }
.picture img { max-height: 230pt }
.mark { position: absolute; box-sizing: content-box; margin: -4pt; padding: 2.5pt; border: 1.5pt solid ${colors.primary}; border-radius: 4pt }
.close-up { flex: none; width: 130pt }
.close-up img { width: 100%; border: 2pt solid ${colors.primary}; border-radius: 10pt }
.frames { display: flex; gap: 4pt; break-inside: avoid }
.frames figure { flex: 1; max-width: 90pt; margin-top: 8pt }
.waveform { width: 100%; margin-top: 14pt; stroke: ${colors.link}; stroke-width: 5; stroke-linecap: round }
.notice { margin-top: 12pt; padding: 8pt 12pt; border-radius: 8pt; background: ${colors.background}; break-inside: avoid }
.notice p { white-space: pre-wrap }
.row { padding: 6pt 0; border-top: 0.5pt solid ${colors.surfaceElevated} }
.item { break-inside: avoid }
.item-title { display: flex; align-items: baseline; gap: 4pt }
.item-title strong { flex: 1; font-size: 11pt }
.badge { flex: none; padding: 1pt 6pt; border-radius: 5pt; background: ${colors.surfaceElevated}; font-size: 8.5pt; font-weight: 600 }
.raw { display: block; margin-top: 5pt; padding: 5pt 8pt; border-radius: 6pt; background: ${colors.surfaceInset} }
.fact { display: flex; align-items: baseline; gap: 12pt; padding: 3.5pt 0; break-inside: avoid }
.fact > :first-child { flex: none; width: 27% }
`;

/** Renders a ReportView. Its policy allows no script and no request, whatever a file's text holds. */
export const REPORT_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>{{documentTitle}}: {{fileName}}</title>
<style>${STYLESHEET}</style>

<header>
  <strong>{{documentTitle}}</strong>
  <p><strong>{{fileName}}</strong><br><span class="muted">{{checkTime}}</span></p>
</header>
<strong class="verdict" style="background: {{verdictColor}}">{{verdict}}</strong>
<h1>{{headline}}</h1>
<p>{{caveat}}</p>

{{#media}}
  {{#picture}}
    <div class="figures">
      <figure>
        <div class="picture">
          <img src="{{uri}}" alt="">
          {{#markStyle}}<div class="mark" style="{{.}}"></div>{{/markStyle}}
        </div>
        <figcaption>{{caption}}</figcaption>
      </figure>
      {{#closeUp}}
        <figure class="close-up"><img src="{{uri}}" alt=""><figcaption>{{caption}}</figcaption></figure>
      {{/closeUp}}
    </div>
  {{/picture}}
  <div class="frames">
    {{#frames}}<figure><img src="{{uri}}" alt=""><figcaption>{{caption}}</figcaption></figure>{{/frames}}
  </div>
  {{#waveformPath}}
    <svg class="waveform" viewBox="0 0 ${WAVEFORM_SIZE.width} ${WAVEFORM_SIZE.height}"><path d="{{.}}"/></svg>
  {{/waveformPath}}
  {{#omission}}<p class="notice muted">{{.}}</p>{{/omission}}
{{/media}}

{{#notices}}<div class="notice"><strong>{{title}}</strong><p>{{body}}</p></div>{{/notices}}

{{#sections}}
  <section{{#evidence.length}} class="findings"{{/evidence.length}}>
    <h2>{{heading}}</h2>
    {{#evidence}}
      <div class="row item">
        <div class="item-title"><strong>{{title}}</strong>{{#badges}}<span class="badge">{{.}}</span>{{/badges}}</div>
        <p class="muted">{{summary}}{{#location}} · {{.}}{{/location}}</p>
        <code class="raw"><span class="muted">{{field}}</span><br>{{value}}</code>
      </div>
    {{/evidence}}
    {{#history}}
      <div class="row">
        <p>{{historyCaveat}}</p>
        <ol>{{#steps}}<li><strong>{{title}}</strong> <span class="muted">{{detail}}</span></li>{{/steps}}</ol>
      </div>
    {{/history}}
    {{#facts}}<div class="row fact"><span class="muted">{{label}}</span><span>{{value}}</span></div>{{/facts}}
    {{#sha256}}<div class="row fact"><span class="muted">SHA-256</span><code>{{.}}</code></div>{{/sha256}}
    {{#paragraphs}}<p class="small">{{.}}</p>{{/paragraphs}}
  </section>
{{/sections}}

<footer class="row small">{{footer}}</footer>
`;
