import { codeSchema, emailSchema } from "@bideworth/domain/auth";
import { z } from "zod";
import {
  confirmEmailChange,
  resendEmailChangeCode,
  startEmailChange,
} from "../../services/auth/emailChangeService.js";
import { passwordBodySchema, tokenSchema } from "./authSchemas.js";

const startBodySchema = passwordBodySchema.extend({ email: emailSchema });
const resendBodySchema = z.object({ changeToken: tokenSchema });
const verifyBodySchema = resendBodySchema.extend({ code: codeSchema });

export function addEmailChangeRoutes(router, dependencies) {
  router.post("/me/email", async ({ userId, body, ip: ipAddress }, response) => {
    const { email, password } = startBodySchema.parse(body);
    response.json(await startEmailChange(dependencies, { userId, email, password, ipAddress }));
  });

  router.post("/me/email/resend", async ({ userId, body, ip: ipAddress }, response) => {
    const { changeToken } = resendBodySchema.parse(body);
    await resendEmailChangeCode(dependencies, { userId, changeToken, ipAddress });
    response.sendStatus(204);
  });

  router.post("/me/email/verify", async ({ userId, body }, response) => {
    await confirmEmailChange(dependencies, { ...verifyBodySchema.parse(body), userId });
    response.sendStatus(204);
  });
}
