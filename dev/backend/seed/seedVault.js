import { addDocument } from "@bideworth/backend/src/services/vault/documentService.js";
import { addMilliseconds, DAY_MS } from "@bideworth/domain/calendar";
import { createSamplePdf } from "../fakes/sampleFiles.js";

const DOCUMENTS = [
  {
    name: "Boarding pass London to Madrid.pdf",
    ageDays: 6,
    lines: [
      "Boarding pass",
      "Passenger: Alex Morgan",
      "London Heathrow to Madrid Barajas",
      "Seat 14A",
    ],
  },
  {
    name: "Contrato de alquiler Málaga.pdf",
    ageDays: 41,
    lines: ["Contrato de alquiler", "Inquilino: Alex Morgan", "Renta mensual: 1.150,00 EUR"],
  },
  {
    name: "P60 end of year certificate.pdf",
    ageDays: 130,
    lines: ["P60 End of Year Certificate", "Pay: £68,400.00", "Tax deducted: £14,792.00"],
  },
  {
    name: "Kontoauszug März (1).pdf",
    ageDays: 190,
    lines: ["Kontoauszug März", "Kontoinhaber: Alex Morgan", "Kontostand: 4.210,55 EUR"],
  },
];

export async function seedVault(dependencies, { userIds }) {
  const now = dependencies.clock.getNow();
  for (const { name, ageDays, lines } of DOCUMENTS) {
    const clock = { getNow: () => addMilliseconds(now, -ageDays * DAY_MS) };
    const upload = { name, bytes: createSamplePdf(lines) };
    await addDocument({ ...dependencies, clock }, { userId: userIds.member, upload });
  }
}
