// What the text of a cell means, in the languages of Europe. Patterns match normalizeWords output.
import {
  createContainsPattern,
  createEqualsPattern,
  createLabelPattern,
  normalizeWords,
} from "./words.js";

const DEBIT_MARK_PATTERN =
  createEqualsPattern(`d, dr, db, dbit, debit, debet, debito, s, soll, af, out,
  ausgang, belastung, cargo, debe, addebito, uscita, withdrawal, expense, obciazenie, χ, o,
  outflow, outgoing, money out, paid out, abgang, ausgabe, gasto, saida, dare, sortie, terheles`);
const CREDIT_MARK_PATTERN =
  createEqualsPattern(`c, cr, crdt, credit, kredit, credito, k, h, haben, bij,
  in, eingang, gutschrift, abono, haber, accredito, entrata, deposit, income, uznanie, π, i,
  inflow, incoming, money in, paid in, zugang, einnahme, ingreso, entrada, avere, entree, jovairas`);

const PENDING_PATTERN =
  createContainsPattern(`pending, processing, authorised, authorized, reserved,
  uncleared, vorgemerkt, offen, ausstehend, en attente, en cours, pendiente, pendente, in sospeso,
  in attesa, non contabilizzato, in behandeling, reserverat, reservert, reserveret, venter, varaus,
  oczekuj*, blokada, w toku`);
// A row with one of these statuses moved no money. A noun such as "cancellation" is no status.
const VOID_PATTERN =
  createContainsPattern(`declined, denied, failed, reverted, cancelled, canceled, cancelad*,
  cancellato, rejected, void, voided, abgelehnt, fehlgeschlagen, ruckgangig*, annule*, annullat*,
  annulliert, anulad*, refuse*, renvoye, rechazad*, revertid*, recusad*, rifiutat*, geweigerd,
  geannuleerd, slettet, odrzucon*, cofniet*`);

const OPENING_TERMS = `opening balance, beginning balance, starting balance, previous balance,
  balance brought forward, brought forward, balance b f, anfangssaldo, anfangsbestand,
  alter kontostand, alter saldo, beginsaldo, solde initial, ancien solde, solde precedent,
  saldo inicial, saldo anterior, saldo iniziale, saldo contabile iniziale, saldo poczatkowe,
  ingaende saldo, inngaende saldo, startsaldo, alkusaldo, pocatecni zustatek, nyito egyenleg,
  algsaldo, sakuma atlikums, likutis pradziai`;
const CLOSING_TERMS = `closing balance, ending balance, final balance, balance carried forward,
  carried forward, balance c f, endsaldo, schlusssaldo, endbestand, neuer kontostand, neuer saldo,
  eindsaldo, solde final, nouveau solde, saldo final, saldo finale, saldo contabile finale,
  saldo koncowe, utgaende saldo, slutsaldo, loppusaldo, konecny zustatek, zaro egyenleg,
  loppsaldo, beigu atlikums, likutis pabaigai, daily balance, end of day balance, tagessaldo,
  kontostand, saldo do dia, saldo del dia, s a l d o`;

// These match a whole label, so they are safe on a dated row. "New Balance" and "Total" are
// missing on purpose: on a dated row they are a shop and a petrol station.
export const OPENING_LABEL_PATTERN = createLabelPattern(OPENING_TERMS);
export const CLOSING_LABEL_PATTERN = createLabelPattern(CLOSING_TERMS);
export const TURNOVER_LABEL_PATTERN = createLabelPattern(
  "turnover, kaive, apgrozijums, apyvarta, total debits, total credits",
);

export const BALANCE_PATTERN = createContainsPattern(
  "balance, *saldo, solde, kontostand, zustatek, egyenleg",
);
// A balance with one of these words in its label is not the money in the account.
export const OTHER_BALANCE_PATTERN =
  createContainsPattern(`available, verfugbar*, disponi*, dostepn*, average, medio, minimum, minimo,
  limit, limite, uncleared, retenido, transfer*, reward*, points, miles, cashback`);
export const TOTAL_PATTERN =
  createContainsPattern(`total*, totaal, subtotal, sum, summe, summa, suma, somme,
  gesamt*, razem, celkem, osszesen, yhteensa, i alt, turnover`);

// Rows that are always money in. Their sign shows how the file signs its amounts.
export const CARD_REPAYMENT_PATTERN = createContainsPattern(`payment received, payment thank you,
  autopay payment, zahlung erhalten, uberweisung erhalten, paiement recu, pago recibido,
  pagamento ricevuto, betaling ontvangen, bedankt voor uw betaling, enregistre merci`);
export const SALARY_PATTERN =
  createContainsPattern(`salary, payroll, wages, gehalt, lohn, salaire, nomina,
  salario, stipendio, salaris, ordenado, palkka, wynagrodzenie`);

/** Returns "debit" or "credit" for a cell such as "D", "Af" or "+", or null. */
export function parseDirection(cell) {
  const words = /\d/.test(cell) ? "" : normalizeWords(cell);
  if (cell === "-" || DEBIT_MARK_PATTERN.test(words)) return "debit";
  return cell === "+" || CREDIT_MARK_PATTERN.test(words) ? "credit" : null;
}

/** Returns "booked", "pending" or "void" for the text of a status cell. */
export function parseStatus(cell) {
  if (!cell) return "booked";
  const words = normalizeWords(cell);
  if (VOID_PATTERN.test(words)) return "void";
  return PENDING_PATTERN.test(words) ? "pending" : "booked";
}
