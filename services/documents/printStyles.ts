import { LIGHT } from "@/constants/palettes";
import { Markup } from "@/utils/markup";

/** System fonts only: the phone's print view cannot load the app's own. */
export const PRINT_STYLES = new Markup(`
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    font: 12px/1.4 -apple-system, "Helvetica Neue", Roboto, Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${LIGHT.text};
    overflow-wrap: anywhere;
  }

  header { display: flex; gap: 24px; align-items: center; justify-content: space-between;
    padding-bottom: 12px; border-bottom: 2px solid ${LIGHT.info}; }
  .firm { display: flex; gap: 12px; align-items: center; font-size: 15px; font-weight: 700; }
  .logo { flex: none; max-width: 200px; padding: 9px 13px; border-radius: 10px; font-size: 17px;
    letter-spacing: 0.02em; color: ${LIGHT.card}; background: ${LIGHT.info}; }
  .heading { flex: none; max-width: 55%; text-align: right; }
  h1 { font-size: 23px; line-height: 1.15; letter-spacing: -0.02em; }
  .heading p { font-size: 12px; color: ${LIGHT.quietText}; }

  section { margin-top: 18px; }
  h2 { margin-bottom: 4px; font-size: 10px; letter-spacing: 0.08em; text-transform: uppercase;
    color: ${LIGHT.info}; break-after: avoid; }
  .quiet, dt { color: ${LIGHT.quietText}; }
  .prose, dd { white-space: pre-wrap; }
  .whole { break-inside: avoid; }

  .groups { display: flex; gap: 20px; }
  .groups > div { flex: 1; min-width: 0; }
  dl { display: grid; grid-template-columns: fit-content(48%) 1fr; gap: 1px 10px; }
  dt { overflow-wrap: break-word; }
  dd { font-weight: 600; }

  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 2.5px 0 2.5px 10px; text-align: right; white-space: nowrap;
    border-bottom: 1px solid ${LIGHT.track}; }
  th { font-weight: 400; color: ${LIGHT.quietText}; }
  th:first-child, td:first-child { padding-left: 0; text-align: left; white-space: normal; }

  .pass { color: ${LIGHT.good}; }
  .fail { color: ${LIGHT.danger}; }
  .inconclusive, .observations { color: ${LIGHT.caution}; }
  .verdict { flex: none; padding: 1px 10px; border: 1.5px solid; border-radius: 20px; font-weight: 700; }
  .row { display: flex; gap: 12px; align-items: center; justify-content: space-between; }
  .result { padding: 9px 14px; border-radius: 10px; background: ${LIGHT.page}; font-size: 12px; }
  .result strong { font-size: 18px; }
  .check { margin-top: 6px; padding: 7px 12px; border: 1px solid ${LIGHT.grip}; border-radius: 10px; }
  .check h3 { font-size: 13px; }
  .check h3 span { font-size: 11px; font-weight: 400; }
  .figures { display: flex; flex-wrap: wrap; gap: 0 14px; margin-top: 3px; font-size: 10.5px; }

  figure { margin-top: 8px; break-inside: avoid; }
  figure > svg { display: block; width: 100%; }
  figcaption { display: flex; flex-wrap: wrap; gap: 0 12px; font-size: 10px; }
  figcaption b { margin-right: auto; font-size: 11px; }

  .signature { display: block; max-width: 100%; height: 96px; object-fit: contain; }
  .signed { align-items: flex-end; }
  .signed > div:last-child { border-bottom: 1px solid ${LIGHT.text}; }
  footer { margin-top: 12px; font-size: 9px; color: ${LIGHT.quietText}; break-before: avoid; }
`);
