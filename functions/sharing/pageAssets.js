import { renderHtml } from './html.js';

export const STYLESHEET = `
*{box-sizing:border-box;margin:0;padding:0}
body{background:#F8F4EE;color:#2B2429;font:16px/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
main{max-width:520px;min-height:100vh;margin:0 auto;padding:0 20px 32px;background:#FFF}
h1,h2,header,.figure{font-family:ui-serif,Georgia,serif;font-weight:400}
header{padding:16px 0;color:#5E2750;font-size:22px;text-align:center}
h1{margin:4px 0 8px;font-size:32px;line-height:1.19}
h2{margin-top:28px;font-size:22px}
.cover{display:block;width:100%;aspect-ratio:3/2;margin-bottom:20px;border-radius:12px;object-fit:cover;background:#F0EBE5}
.label{color:#5E2750;font-size:12px;font-weight:600;letter-spacing:.06em;text-transform:uppercase}
.muted{color:#665E63}
.price{margin-top:12px}
.figure{margin-right:4px;color:#2B2429;font-size:28px}
.button{display:block;margin-top:20px;padding:14px 20px;border-radius:8px;background:#5E2750;color:#FFF;font-weight:600;text-align:center;text-decoration:none}
.button:active{background:#471C3C}
.hint{margin-top:8px;font-size:14px;text-align:center}
li{display:flex;justify-content:space-between;gap:16px;padding:12px 0;border-bottom:1px solid #E7E1DC}
@media (min-width:600px){main{min-height:0;margin:32px auto;padding:0 32px 32px;border-radius:16px}}
`;

export const FALLBACK_COVER = renderHtml`<svg class="cover" viewBox="0 0 600 400" aria-hidden="true">
<rect width="600" height="400" fill="#F6DCCF"/>
<path d="M70 340V230a65 65 0 0 1 130 0v110z" fill="#2F5D50"/>
<path d="M400 340V230a65 65 0 0 1 130 0v110z" fill="#C8673C"/>
<path d="M190 340V170a110 110 0 0 1 220 0v170z" fill="#5E2750"/>
<path d="M225 340V175a75 75 0 0 1 150 0v165z" fill="#FBF3E4"/>
<circle cx="300" cy="215" r="42" fill="#E3A437"/>
<rect y="340" width="600" height="60" fill="#27405A"/>
</svg>`;
