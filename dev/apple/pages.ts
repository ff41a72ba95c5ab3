function escape(text: string): string {
  return text.replace(/[&<"]/g, mark => `&#${mark.charCodeAt(0)};`);
}

export const CONSENT_PAGE = `<!doctype html>
<html lang="en">
<title>Stand-in for Apple</title>
<body style="font: 1.1rem/2.5 system-ui; margin: 3rem">
<h1>Stand-in for Apple</h1>
<p>Each address is one Apple ID. No password is asked.</p>
<form method="post">
  <label>Apple ID <input name="email" value="apple@example.com"></label>
  <button>Continue</button>
  <button name="cancel" value="1">Cancel</button>
</form>`;

/** The `form_post` way of answering: a form that sends itself. */
export function postingPage(
  action: string,
  fields: Record<string, string>,
): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) =>
      `<input type="hidden" name="${name}" value="${escape(value)}">`,
  );
  return `<!doctype html>
<body onload="document.forms[0].submit()">
<form method="post" action="${escape(action)}">${inputs.join('')}</form>`;
}
