import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { Problem } from "@/domain/problem";
import type { CheckCampaign, OpenCampaign } from "@/domain/records/campaign";
import {
  CERTIFICATE_RESULTS,
  type CertificateResult,
  proposedResult,
} from "@/domain/records/certificate";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTask } from "@/hooks/useTask";
import { certificateForm } from "@/services/forms/campaignForms";
import { dotted } from "@/services/wording/format";

import { CertificateSubject } from "./CertificateSubject";
import { SigningSheet } from "./SigningSheet";
import { ActionButton } from "../base/ActionButton";
import { GroupHeading } from "../base/GroupHeading";
import { OnOffRow } from "../base/OnOffRow";
import { RowGroup } from "../base/RowGroup";
import { SegmentBar } from "../base/SegmentBar";
import { Field } from "../forms/Field";
import { FieldPair } from "../forms/FieldPair";
import { QuantityEntry } from "../forms/QuantityEntry";
import { TextEntry } from "../forms/TextEntry";
import { DetailScreen } from "../layout/DetailScreen";

interface Props {
  campaign: OpenCampaign;
  relatedChecks: CheckCampaign[];
  onIssued: (certificateId: string) => void;
}

export function CertificateForm({ campaign, relatedChecks, onIssued }: Props) {
  const { certificates, settings, ports } = useServices();
  const format = useFormat();
  const { t } = format;
  const [id] = useState(ports.cryptography.newUuid);
  const [{ companyName }] = useState(settings.store.getState);
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const [chosenResult, setChosenResult] = useState<CertificateResult | null>(null);
  const [isSigning, setSigning] = useState(false);
  const [isIssued, setIssued] = useState(false);
  const [lacksJob] = useState(!campaign.customer || !campaign.equipment || !campaign.operator);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(certificateForm(format)),
    defaultValues: { companyName, addedKg: "", recoveredKg: "", remarks: campaign.remarks },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty || chosenResult !== null);

  // The user may close the sheet before or after the certificate is stored.
  const showCertificate = useEffectEvent(() => onIssued(id));
  useEffect(() => {
    if (isIssued && !isSigning) showCertificate();
  }, [isIssued, isSigning]);

  const included = relatedChecks.filter((other) => !leftOut[other.id]);
  const result =
    chosenResult ??
    proposedResult([campaign, ...included].flatMap(({ check }) => check?.outcome.verdict ?? []));

  const sign = useTask(
    handleSubmit(() => {
      if (!result) throw new Problem("resultMissing");
      Keyboard.dismiss();
      setSigning(true);
    }),
  );

  function issue(result: CertificateResult, signaturePng: string): Promise<void> {
    return handleSubmit(async ({ companyName, ...typed }) => {
      await settings.update({ companyName });
      const includedCampaignIds = included.map((other) => other.id);
      await certificates.issue({
        ...typed,
        id,
        campaignId: campaign.id,
        includedCampaignIds,
        result,
        signaturePng,
      });
      allowLeaving();
      setIssued(true);
    })();
  }

  return (
    <DetailScreen
      title={t("certificates.newTitle")}
      subtitle={format.dateTime(campaign.startedAt)}
      footer={<ActionButton icon="draw" label={t("certificates.sign")} onPress={sign.run} />}
    >
      <Field
        label={t("certificates.result")}
        error={formState.isSubmitted && !result ? t("problems.resultMissing") : undefined}
      >
        <SegmentBar
          values={CERTIFICATE_RESULTS}
          chosen={result}
          onChoose={setChosenResult}
          labelOf={(name) => t(`verdicts.${name}`)}
        />
      </Field>
      {companyName === "" && (
        <TextEntry
          control={control}
          name="companyName"
          label={t("settings.companyName")}
          hint={t("certificates.companyHint")}
        />
      )}
      {lacksJob && <CertificateSubject campaign={campaign} />}
      <RowGroup title={t("certificates.include")}>
        {relatedChecks.map(({ id: otherId, check, startedAt }) => (
          <OnOffRow
            key={otherId}
            title={t(`checks.kinds.${check.kind}`)}
            detail={dotted(t(`verdicts.${check.outcome.verdict}`), format.dateTime(startedAt))}
            isOn={!leftOut[otherId]}
            onChange={(isOn) => setLeftOut({ ...leftOut, [otherId]: !isOn })}
          />
        ))}
      </RowGroup>
      <GroupHeading>{t("certificates.movement")}</GroupHeading>
      <FieldPair>
        <QuantityEntry
          control={control}
          name="addedKg"
          quantity="mass"
          label={t("certificates.added")}
        />
        <QuantityEntry
          control={control}
          name="recoveredKg"
          quantity="mass"
          label={t("certificates.recovered")}
        />
      </FieldPair>
      <TextEntry multiline control={control} name="remarks" label={t("campaigns.remarks")} />
      {!lacksJob && <CertificateSubject campaign={campaign} />}
      {isSigning && result && (
        <SigningSheet onSigned={(png) => issue(result, png)} onClosed={() => setSigning(false)} />
      )}
    </DetailScreen>
  );
}
