import {
  codeSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  twoStepCodeSchema,
} from "@bideworth/domain/auth";
import { z } from "zod";
import { logIn } from "../../services/auth/loginService.js";
import { completeSecondStep } from "../../services/auth/signInStepService.js";
import { confirmSignup, resendSignupCode, startSignup } from "../../services/auth/signupService.js";
import { signInBodySchema, tokenSchema } from "./authSchemas.js";

const signupBodySchema = z.object({ email: emailSchema, password: newPasswordSchema });
const verifyBodySchema = signInBodySchema.extend({ signupToken: tokenSchema, code: codeSchema });
const resendBodySchema = z.object({ signupToken: tokenSchema, email: emailSchema.optional() });
const loginBodySchema = signInBodySchema.extend({ email: emailSchema, password: passwordSchema });
const totpBodySchema = signInBodySchema.extend({
  twoStepToken: tokenSchema,
  code: twoStepCodeSchema,
});

export function addSignInRoutes(router, dependencies) {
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

  router.post("/auth/totp", async (request, response) => {
    response.json(await completeSecondStep(dependencies, totpBodySchema.parse(request.body)));
  });
}
