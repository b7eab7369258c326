import { codeSchema, emailSchema, newPasswordSchema, passwordSchema } from "@bideworth/domain/auth";
import { z } from "zod";
import { logIn } from "../../services/auth/loginService.js";
import { revokeSession } from "../../services/auth/sessionService.js";
import { confirmSignup, resendSignupCode, startSignup } from "../../services/auth/signupService.js";

const tokenSchema = z.string().min(1).max(200);
const signupBodySchema = z.object({ email: emailSchema, password: newPasswordSchema });
const verifyBodySchema = z.object({ signupToken: tokenSchema, code: codeSchema });
const resendBodySchema = z.object({ signupToken: tokenSchema, email: emailSchema.optional() });
const loginBodySchema = z.object({ email: emailSchema, password: passwordSchema });

export function addPublicAuthRoutes(router, dependencies) {
  router.post("/auth/signup", async (request, response) => {
    const body = signupBodySchema.parse(request.body);
    response.json(await startSignup(dependencies, { ...body, ipAddress: request.ip }));
  });

  router.post("/auth/verify", async (request, response) => {
    response.json(await confirmSignup(dependencies, verifyBodySchema.parse(request.body)));
  });

  router.post("/auth/resend", async (request, response) => {
    const body = resendBodySchema.parse(request.body);
    await resendSignupCode(dependencies, { ...body, ipAddress: request.ip });
    response.sendStatus(204);
  });

  router.post("/auth/login", async (request, response) => {
    const body = loginBodySchema.parse(request.body);
    response.json(await logIn(dependencies, { ...body, ipAddress: request.ip }));
  });
}

export function addSessionRoutes(router, dependencies) {
  router.post("/auth/logout", async ({ userId, sessionId }, response) => {
    await revokeSession(dependencies, { userId, sessionId });
    response.sendStatus(204);
  });
}
