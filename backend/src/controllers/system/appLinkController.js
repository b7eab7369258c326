import { AppError } from "@bideworth/domain/errors";
import { getLinkPath, getSchemeUrl, LINK_TARGETS } from "@bideworth/domain/links";
import { renderEmail } from "../../emails/renderEmail.js";

/** Returns the page that a link shows when the system did not hand it to the app. */
function renderLinkPage(target) {
  return renderEmail({
    subject: "Continue in the app",
    paragraphs: ["This link opens Bideworth on your phone."],
    action: { label: "Open Bideworth", url: getSchemeUrl(target) },
    footnote: "On a computer? Open the same e-mail on the phone that has the app.",
  }).html;
}

export function addAppLinkRoutes(router, { config }) {
  router.get(getLinkPath(":target"), ({ params: { target } }, response) => {
    if (!LINK_TARGETS.includes(target))
      throw new AppError("not_found", "target is not one of LINK_TARGETS");
    response.send(renderLinkPage(target));
  });

  router.get("/.well-known/apple-app-site-association", (request, response) => {
    if (!config.appleAppId) throw new AppError("not_found", "APPLE_APP_ID is not set");
    const components = [{ "/": getLinkPath("*") }];
    response.json({ applinks: { details: [{ appIDs: [config.appleAppId], components }] } });
  });

  router.get("/.well-known/assetlinks.json", (request, response) => {
    if (!config.androidCertificateFingerprints)
      throw new AppError("not_found", "ANDROID_CERTIFICATE_FINGERPRINTS is not set");
    const target = {
      namespace: "android_app",
      package_name: config.androidPackageName,
      sha256_cert_fingerprints: config.androidCertificateFingerprints,
    };
    response.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
  });
}
