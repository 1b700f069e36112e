import { FREE_TIER_LIMITS } from "@tareline/core";
import type { ReactElement } from "react";
import { LegalLayout } from "./LegalLayout";
import { PageLink } from "./PageLink";

export function TermsPage(): ReactElement {
  return (
    <LegalLayout
      title="Terms of use"
      summary="What you can expect from Tareline, and what it expects from you."
    >
      <h2>Your account</h2>
      <p>
        You sign in with a code sent to your email, or with Apple or Google where offered. Anyone
        who controls that inbox or account can reach your lists, so keep it secure.
      </p>

      <h2>Your lists are yours</h2>
      <p>
        Tareline stores what you enter in order to sync it and to show the lists you choose to
        share. You can export your gear or delete your account in Settings at any time. The{" "}
        <PageLink page="privacy">privacy notice</PageLink> says what is stored.
      </p>

      <h2>Sharing and fair use</h2>
      <p>
        Anyone with a list’s link can read it and pass it on. Don’t use names or links to publish
        anything unlawful or abusive, and don’t try to reach other people’s accounts or disrupt the
        service.
      </p>

      <h2>Free and Pro</h2>
      <p>
        The free plan has an unlimited closet, {FREE_TIER_LIMITS.pack} packs and{" "}
        {FREE_TIER_LIMITS.kit} kit, with no ads. Pro removes those limits and adds the calorie
        calculator. Where a subscription is offered, you see the price before you buy, and your app
        store handles payment, cancellation and refunds. If Pro ends, you can still read and edit
        every pack and kit you have.
      </p>

      <h2>Estimates are not safety advice</h2>
      <p>
        Catalog weights and trail details can be wrong or out of date. Temperatures are typical
        values, not a forecast. Calories are an estimate, not medical advice. Weigh your own gear,
        check current conditions and use your own judgement before you set out.
      </p>

      <h2>No guarantee</h2>
      <p>
        Tareline is provided as it is. Sync and shared links may sometimes be unavailable, so export
        anything you can’t afford to lose. Nothing here takes away rights that the law gives you.
      </p>
    </LegalLayout>
  );
}
