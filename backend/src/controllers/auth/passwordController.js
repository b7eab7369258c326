import { codeSchema, emailSchema, newPasswordSchema } from "@bideworth/domain/auth";
import { z } from "zod";
import {
  confirmPasswordReset,
  resendResetCode,
  startPasswordReset,
} from "../../services/auth/passwordResetService.js";
import { assertPassword, changePassword } from "../../services/auth/passwordService.js";
import { passwordBodySchema, signInBodySchema, tokenSchema } from "./authSchemas.js";

const resetBodySchema = z.object({ email: emailSchema, newPassword: newPasswordSchema });
const resendBodySchema = z.object({ resetToken: tokenSchema });
const verifyBodySchema = signInBodySchema.extend({ resetToken: tokenSchema, code: codeSchema });
const changeBodySchema = passwordBodySchema.extend({ newPassword: newPasswordSchema });

export function addPasswordResetRoutes(router, dependencies) {
  router.post("/auth/password-reset", async ({ body, ip: ipAddress }, response) => {
    response.json(
      await startPasswordReset(dependencies, { ...resetBodySchema.parse(body), ipAddress }),
    );
  });

  router.post("/auth/password-reset/resend", async ({ body, ip: ipAddress }, response) => {
    await resendResetCode(dependencies, { ...resendBodySchema.parse(body), ipAddress });
    response.sendStatus(204);
  });

  router.post("/auth/password-reset/verify", async ({ body, ip: ipAddress }, response) => {
    response.json(
      await confirmPasswordReset(dependencies, { ...verifyBodySchema.parse(body), ipAddress }),
    );
  });
}

export function addPasswordRoutes(router, dependencies) {
  router.put("/me/password", async ({ userId, sessionId, body }, response) => {
    await changePassword(dependencies, { ...changeBodySchema.parse(body), userId, sessionId });
    response.sendStatus(204);
  });

  router.post("/me/password/verify", async ({ userId, body }, response) => {
    await assertPassword(dependencies, { ...passwordBodySchema.parse(body), userId });
    response.sendStatus(204);
  });
}
