import app from "@/app.json";
import { Prose } from "@/components/base/Prose";
import { Row } from "@/components/base/Row";
import { Spotlight } from "@/components/base/Spotlight";
import { SpotlightFigure } from "@/components/base/SpotlightFigure";
import { DetailScreen } from "@/components/layout/DetailScreen";
import { useFormat } from "@/contexts/FormatContext";

export function AboutScreen() {
  const { t } = useFormat();
  const { name, version } = app.expo;
  return (
    <DetailScreen title={t("about.title")}>
      <Spotlight>
        <Row>
          <SpotlightFigure
            label={t("about.version", { version })}
            value={name}
            note={t("about.tagline")}
          />
        </Row>
      </Spotlight>
      <Prose title={t("about.privacy")} text={t("about.privacyText")} />
      <Prose title={t("about.sources")} text={t("about.sourcesText")} />
    </DetailScreen>
  );
}
