import type { LeaveRequest } from '../../domain/letter/leaveRequest';
import type { Profile } from '../../domain/profile/profile';
import type { Localizer, Translate } from '../../i18n/localizer';
import { A4_PIXELS } from '../../services/pdf/pageSize';
import type { IsoDate } from '../../utils/isoDate';
import { composeRequest, listLeaveFacts } from './letterText';

interface Letter {
  request: LeaveRequest;
  applicant: Pick<Profile, 'fullName' | 'jobTitle' | 'employer'>;
  date: IsoDate;
}

/** Stands for a detail that the user left out, to be written in on paper. */
const BLANK_LINE = '…'.repeat(12);

// The body has the page's width and holds the margins as padding, so the preview and both platforms' printers
// break lines alike. It has no height, which could round up into an empty second page.
const STYLE = `
@page { size: A4; margin: 0; }
html { background: white; color-scheme: only light; -webkit-text-size-adjust: 100%; }
body { box-sizing: border-box; width: ${A4_PIXELS.width}px; margin: 0; padding: 80px 94px 0;
  background: white; color: black; font: 16px/24px 'Times New Roman', serif; overflow-wrap: anywhere; }
h1 { margin: 24px 0 28px; font-size: 21px; text-align: center; }
h2 { margin: 0; font-size: 16px; }
p { margin: 0; }
table { width: 100%; margin-top: 20px; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 4px 12px; border: 1px solid gray; text-align: left; vertical-align: top; }
th { width: 180px; }
.petition { min-height: 560px; }
.date { text-align: right; }
.addressee { margin-bottom: 20px; font-weight: bold; text-align: center; }
.paragraph { margin-bottom: 8px; text-align: justify; text-indent: 40px; }
.signer { margin: 16px 0 0 45%; text-align: center; }
.signature { width: 180px; margin: 40px auto 0; border-top: 1px dotted black; font-size: 14px; }
.enclosure { margin-top: 12px; }
.officer td { height: 64px; font-size: 14px; }
.checkbox { display: inline-block; width: 11px; height: 11px; margin: 0 6px 0 20px; border: 1px solid black; }
.decision { float: right; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A sick note is only received; every other request is approved or refused. */
function createEmployerBlock(t: Translate, isSickLeave: boolean): string {
  const heading = isSickLeave
    ? `<h2>${t('letter.document.receipt')}</h2>`
    : `<p class="decision"><span class="checkbox"></span>${t('letter.document.approved')}
<span class="checkbox"></span>${t('letter.document.rejected')}</p>
<h2>${t('letter.document.approval')}</h2>`;
  return `<table>
<tr><td colspan="3">${heading}</td></tr>
<tr class="officer">
<td>${t('letter.document.officerName')}</td>
<td>${t('letter.document.officerDate')}</td>
<td>${t('letter.document.officerSignature')}</td>
</tr>
</table>`;
}

/** Returns a one-page A4 document in the language of `localizer`. */
export function createLetterHtml(localizer: Localizer, { request, applicant, date }: Letter) {
  const { t, formatDate, language } = localizer;
  const title = t(`letter.document.titles.${request.type}`);
  const jobTitle = applicant.jobTitle ?? BLANK_LINE;
  const isSickLeave = request.type === 'sick';
  const factRows = listLeaveFacts(localizer, request).map(
    ({ label, value }) => `<tr><th>${label}</th><td>${value}</td></tr>`,
  );
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${A4_PIXELS.width}">
<meta name="format-detection" content="telephone=no, date=no">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body>
<div class="petition">
<p class="date">${formatDate(date)}</p>
<h1>${title}</h1>
<p class="addressee">${escapeHtml(applicant.employer ?? BLANK_LINE)}<br>${t('letter.document.addressee')}</p>
<p class="paragraph">${escapeHtml(composeRequest(localizer, request, jobTitle))}</p>
<p class="paragraph">${t('letter.document.closing')}</p>
<div class="signer">
<p><strong>${escapeHtml(applicant.fullName ?? BLANK_LINE)}</strong></p>
<p>${escapeHtml(jobTitle)}</p>
<p class="signature">${t('letter.document.signature')}</p>
</div>
${isSickLeave ? `<p class="enclosure">${t('letter.document.sickReport')}</p>` : ''}
</div>
<table>${factRows.join('')}</table>
${createEmployerBlock(t, isSickLeave)}
</body>
</html>`;
}
