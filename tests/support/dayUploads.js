import { randomUUID } from "node:crypto";
import { listDates } from "@bideworth/domain/calendar";

/** Records a stay through the API for a member that `app.backend.createMember` returned. */
export function uploadStay(member, { countryCode, firstDate, lastDate, source = "manual" }) {
  const dayWrites = listDates(firstDate, lastDate).map((date) => ({
    date,
    countryCodes: [countryCode],
    source,
  }));
  return member.client.post("/days", { uploadId: randomUUID(), dayWrites });
}
