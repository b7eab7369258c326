import { waitUntil } from "./waitUntil.js";

/**
 * Approves a fake bank's consent for `{ institutionId }` or `{ connectionId }`, and returns the
 * connection's id and status once it has stopped linking.
 */
export async function linkBank(client, startBody) {
  const { connectionId, consentUrl } = (
    await client.post("/connections/start").send(startBody).expect(200)
  ).body;
  await client
    .post(`/connections/${connectionId}/complete`)
    .send({ callbackUrl: consentUrl })
    .expect(204);
  return waitUntil(async () => {
    const { body } = await client.get(`/connections/${connectionId}/status`).expect(200);
    return body.status !== "linking" && { ...body, connectionId };
  });
}
