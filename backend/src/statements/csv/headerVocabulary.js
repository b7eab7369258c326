// What a column header means, in the languages of Europe. A role lists its patterns from the most
// to the least specific, and `exclude` rules a header out. To support a new header, add a term.
import { createContainsPattern, createEqualsPattern } from "./words.js";

const DATE_TERMS = `date, dates, *datum*, *dato, data, fecha, *paiva, *paev, dagsetning, tarih*,
  dag, dia, day, timestamp, datetime, created, ημερομηνια, ημ νια, дата, التاريخ, تاريخ`;
const SECONDARY_DATE_TERMS = `value, val, valeur, valor, valuta*, waluty, wert*, rente*, arvo*, interest,
  started, debut, inicio, inizio, beginns, rozpoczecia, statement, due, αξιας`;
// Amounts and currencies that are not what was booked on the account.
const FOREIGN_TERMS = `orig*, local, foreign, exchange, instructed, fx, rate, ursprung*, fremd*,
  *kurs, oorspr*, koers, etrangere, estera, extranjera, oryginal*, puvodni, detail, individual,
  einzel*, sous, limit, fee, fees, tax, vat, mwst, cashback, id`;
const BILLED_TERMS = "billed, account currency, kontowahrung, walu* rachunku, валют* счета";
const IDENTIFIER_TERMS = `iban, bic, id, code, number, no, nr, *nummer, numer, numero, account, *konto,
  *rekening, compte, conto, cuenta, rachun*, uctu, *szama, bank*, address, adres*, cime`;

const HEADER_VOCABULARY = {
  bookingDate: {
    patterns: [
      createContainsPattern(`book*, post, posted, posting, completed, finished, cleared, clearing, buchung*,
        abschluss*, boek*, *bokfor*, bogfor*, kirjaus*, compta*, contab*, registrazione, lanc*,
        ksiegowania, zauctovani, konyveles*, de fin, finalizacion, completamento, conclusao,
        zrealizowania, clearance, processed, verrekening, обработки, проводки`),
    ],
  },
  date: {
    patterns: [
      createEqualsPattern(DATE_TERMS),
      createContainsPattern(`${DATE_TERMS}, *dag, operation, operacion`),
    ],
    exclude: createContainsPattern(SECONDARY_DATE_TERMS),
  },
  balance: {
    patterns: [
      createContainsPattern(
        `running, closing, ledger, saldo na, saldo nach, saldo po, contabil*, eindsaldo`,
      ),
      createEqualsPattern("balance, saldo, solde"),
      createContainsPattern(`*balance, bal, *saldo*, solde, kontostand, disponible, zustatek, zostatok, sold,
        *egyenleg, bakiye, stanje, likutis, atlikums, jaak, stada, υπολοιπο, салдо, остаток,
        залишок, guthaben, الرصيد`),
    ],
    exclude: createContainsPattern(
      "opening, previous, begin*, anfang*, before, voor, vor, avant, antes, anterior, przed",
    ),
  },
  fee: {
    patterns: [
      createEqualsPattern(`fee, fees, gebuhr, gebuhren, frais, comision, comissao, commissione, costo,
        kosten, avgift, gebyr, oplata, prowizja, poplatek, dij`),
    ],
  },
  tax: { patterns: [createEqualsPattern("tax, taxes, steuer, steuern")] },
  debit: {
    patterns: [
      createContainsPattern(`debit*, debet*, dr, out, outflow, withdrawal*, spent, expense*, soll, belastung*,
        lastschrift, ausgang, ausgaben, af, afschrijving, cargo*, debe, gastos, addebit*, uscit*,
        dare, saida*, sortie*, ut, uttag, uttak, haevet, obciazeni*, wydatki, terheles, vydaj*,
        borc, χρεωση, дебит, дебет, расход, مدين`),
    ],
    exclude: createContainsPattern(FOREIGN_TERMS),
  },
  credit: {
    patterns: [
      createContainsPattern(`credit*, kredit*, cr, paid in, money in, amount in, inflow, deposit*, received,
        income, lodgement*, haben, gutschrift*, eingang, einnahmen, bij, bijschrijving, abono*,
        haber, ingreso*, accredit*, entrat*, avere, entrada*, entree*, inn, innskudd, insattning*,
        indsat, uznani*, wplywy, jovairas, prijem, alacak, πιστωση, кредит, приход, دائن`),
      createEqualsPattern("in"),
    ],
    exclude: createContainsPattern(FOREIGN_TERMS),
  },
  amount: {
    patterns: [
      createContainsPattern(`net, netto, billing amount, ${BILLED_TERMS}`),
      createEqualsPattern("amount, betrag, bedrag, montant, importe, importo, kwota, belopp"),
      createContainsPattern(`amount, amt, *betrag, *bedrag, montant*, importe, import, importo, monto,
        *belopp, *belob, *belop, maara, summa, suma, kwota, castka, ciastka, objem, osszeg, iznos,
        znesek, tutar*, upphaed, ποσο, сума, сумма, المبلغ`),
      createContainsPattern("value, valor, valoare, umsatz, cantidad, mutatie, sum, total, gross"),
    ],
    exclude: createContainsPattern(`${FOREIGN_TERMS}, blokady, platnosci w walucie`),
  },
  currency: {
    patterns: [
      createContainsPattern("billing currency, account currency, kontowahrung, валюта счета"),
      createContainsPattern(`currency, ccy, cur, curr, *wahrung, *waehrung, devise, monn*, divisa, moneda,
        moeda, valuta*, valuutta, valuuta, valiuta, munt*, waluta, mena, deviza*, penznem,
        para birimi, νομισμα, валута, валюта, العملة`),
    ],
    exclude: createContainsPattern(FOREIGN_TERMS),
  },
  status: {
    patterns: [
      createContainsPattern("*status, state, statut, etat, estado, stato, stan, stav, tila, info"),
    ],
  },
  // Headers such as "IBAN" and "Account number" are missing on purpose: at some banks they hold
  // the counterparty's account.
  account: {
    patterns: [
      createEqualsPattern(`product, produkt, produit, producto, produto, prodotto, auftragskonto,
        iban auftragskonto, iban bban, rekening, account, kontoname`),
    ],
  },
  accountNumber: {
    patterns: [
      createContainsPattern(
        "iban, account, acct, *konto*, *rekening*, compte, conto, cuenta, conta",
      ),
    ],
  },
  counterparty: {
    patterns: [
      createContainsPattern(`counterparty, counter party, merchant, partner*, tegenpartij, contrepartie,
        controparte, kontrahent*, zahlungsbeteiligter, protistrany, haendler, handler`),
      createEqualsPattern(
        "name, naam, naam omschrijving, nom, nombre, nome, namn, navn, nimi, nazev protiuctu",
      ),
    ],
    exclude: createContainsPattern(
      `${IDENTIFIER_TERMS}, category, city, country, state, status, postcode`,
    ),
  },
  payee: {
    patterns: [
      createContainsPattern(`payee, beneficiar*, beneficiaire, recipient, *empfanger*, *empfaenger*,
        begunstig*, beguenstig*, mottagare, modtager, mottaker, saaja*, odbiorc*, prijemce`),
    ],
    exclude: createContainsPattern(IDENTIFIER_TERMS),
  },
  payer: {
    patterns: [
      createContainsPattern(`payer, sender, auftraggeber*, zahlungspflichtige*, ordenante, ordinante,
        avsandare, afsender, avsender, maksaja*, nadawc*`),
    ],
    exclude: createContainsPattern(IDENTIFIER_TERMS),
  },
  description: {
    patterns: [
      createContainsPattern(`descri*, narrati*, particulars, verwendungszweck, beschreibung*, omschrijving*,
        libelle*, concepto, concepte, beskriv*, rubrik, forklaring, selitys, otsikko, tytul*, popis*,
        kozlemeny, aciklama, selgitus, skyring, avisierungstext, περιγραφη, описание, الوصف, البيان`),
      createContainsPattern(`detail*, detalle*, dettagli*, detalii, *text, *tekst, texte, testo, titel, tittel,
        title, opis*, causale, intitule, label, reason, paskirtis, paaiskinimai, αιτιολογια`),
      createEqualsPattern("transaction, operation, operazione, movimiento, movimento, transaktion"),
    ],
  },
  // These describe a row only when no other column does, because members add such columns too.
  remarks: { patterns: [createContainsPattern("remark*, observaciones")] },
  // Notes and comments are missing on purpose: a note added later would make a known row look new.
  memo: {
    patterns: [
      createContainsPattern(`memo, payment reference, mededeling*, communication*, message, melding, viesti,
        meddelande, zprava*, dettagli, mas datos`),
      createEqualsPattern("reference"),
    ],
  },
};

/** Returns the index of the first pattern of role that matches words, or -1. */
export function getHeaderRank(role, words) {
  const { patterns, exclude } = HEADER_VOCABULARY[role];
  return exclude?.test(words) ? -1 : patterns.findIndex((pattern) => pattern.test(words));
}

const DATE_PATTERN = createContainsPattern(`${DATE_TERMS}, *dag, *tag, buchung, wertstellung`);

export function isDateHeader(words) {
  return DATE_PATTERN.test(words);
}

const BILLED_PATTERN = createContainsPattern(`billing, ${BILLED_TERMS}`);

/** Returns true for the header of an amount or currency after conversion to the account's currency. */
export function isBilledHeader(words) {
  return BILLED_PATTERN.test(words);
}
